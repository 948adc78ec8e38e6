import { CatShapes } from '@/components/art/CatShapes';
import { DogShapes } from '@/components/art/DogShapes';
import { RabbitShapes } from '@/components/art/RabbitShapes';
import { toLocalDate } from '@/lib/dates';
import { MOODS, type Species, type UploadState } from '@/lib/models';
import type { FileStorage } from '@/services/adapters/types';
import type { Database } from '@/services/database/database';
import { selectPets } from '@/services/database/petRepository';
import { insertPhoto } from '@/services/database/photoRepository';
import { getPhotoPath } from '@/services/photos/photoPaths';
import { subDays } from 'date-fns/subDays';
import { randomUUID } from 'expo-crypto';
import type { ReactElement, Ref } from 'react';
import { AppRegistry } from 'react-native';

const WIDTH_PX = 900;
const HEIGHT_PX = 1200;
const SHOT_INTERVAL_MS = 47_000;

const PET_SHAPES = { cat: CatShapes, dog: DogShapes, other: RabbitShapes };
const WALL_COLORS = ['#EADDC8', '#DAE5D1', '#E6D8E6', '#D6E3EE', '#F3DAD0'];
const PET_TRANSFORMS = [
  'translate(30 110)',
  'translate(30 72) scale(1.25)',
  'translate(110 150) scale(.8)',
  'translate(-10 66) scale(1.6)',
];

export interface SamplePhotoOptions {
  /** The number of photos for today, yesterday, and so on. */
  dailyCounts?: number[];
  uploadState?: Exclude<UploadState, 'uploaded'>;
}

/**
 * Draws photos of the user's pets and stores them. Needs a browser's canvas. They upload at the
 * next launch or reconnection.
 */
export async function loadSamplePhotos(
  database: Database,
  files: FileStorage,
  userId: string,
  { dailyCounts = [5, 7, 0, 3], uploadState = 'pending' }: SamplePhotoOptions = {},
): Promise<void> {
  const pets = await database.read((sql) => selectPets(sql, userId));
  const dayOffsets = dailyCounts.flatMap((count, offset) => Array<number>(count).fill(offset));
  const now = Date.now();
  for (const [index, dayOffset] of dayOffsets.entries()) {
    const pet = pets[index % pets.length];
    const id = randomUUID();
    const localPath = getPhotoPath(userId, id, 'original');
    const takenAt = subDays(now, dayOffset).getTime() - index * SHOT_INTERVAL_MS;
    await files.importFile(await renderJpeg(pet?.species ?? 'cat', index), localPath);
    await database.write(['photos'], (sql) =>
      insertPhoto(sql, userId, {
        id,
        petId: pet?.id ?? null,
        localPath,
        remoteUrl: null,
        uploadState,
        takenAt,
        takenDate: toLocalDate(subDays(now, dayOffset)),
      }),
    );
  }
}

/** Renders the room into a temporary element, and returns its SVG markup. */
function renderMarkup(species: Species, index: number): Promise<string> {
  const rootTag = document.body.appendChild(document.createElement('div'));
  return new Promise<string>((resolve) => {
    function SampleRoom(): ReactElement {
      return <Room species={species} index={index} ref={(svg) => resolve(svg?.outerHTML ?? '')} />;
    }
    AppRegistry.registerComponent('SampleRoom', () => SampleRoom);
    AppRegistry.runApplication('SampleRoom', { rootTag });
  }).finally(() => rootTag.remove());
}

/** Returns a data URI. */
async function renderJpeg(species: Species, index: number): Promise<string> {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(await renderMarkup(species, index))}`;
  await image.decode();

  const canvas = document.createElement('canvas');
  Object.assign(canvas, { width: WIDTH_PX, height: HEIGHT_PX });
  canvas.getContext('2d')?.drawImage(image, 0, 0, WIDTH_PX, HEIGHT_PX);
  return canvas.toDataURL('image/jpeg');
}

interface RoomProps {
  species: Species;
  index: number;
  ref: Ref<SVGSVGElement>;
}

function Room({ species, index, ref }: RoomProps): ReactElement {
  const PetShapes = PET_SHAPES[species];
  return (
    <svg ref={ref} xmlns="http://www.w3.org/2000/svg" viewBox="0 0 300 400">
      <rect width="300" height="400" fill={WALL_COLORS[index % WALL_COLORS.length]} />
      <rect x="178" y="72" width="96" height="104" rx="10" fill="#CDE8F6" />
      <circle cx="248" cy="100" r="12" fill="#FFE9A8" />
      <g fill="none" stroke="#FFFFFF" strokeWidth="5">
        <rect x="178" y="72" width="96" height="104" rx="10" />
        <path d="M226 72v104M178 124h96" />
      </g>
      <rect y="236" width="300" height="164" fill="#C4986A" />
      <rect y="228" width="300" height="9" fill="#FBF6EE" />
      <path
        d="M32 214c-26-18-24-48-16-62 16 14 20 40 16 62 0-26 10-48 26-54 4 20-4 42-26 54z"
        fill="#6FA981"
      />
      <path d="M14 210h38l-6 38H20z" fill="#D9785C" />
      <ellipse cx="150" cy="304" rx="176" ry="46" fill="#7CA8A1" />
      <circle cx="256" cy="318" r="13" fill="#FF8A70" />
      <g transform={PET_TRANSFORMS[index % PET_TRANSFORMS.length]}>
        <PetShapes mood={MOODS[(index + 1) % MOODS.length] ?? 'happy'} />
      </g>
    </svg>
  );
}
