import type { ChipProps } from '@/components/ui/Chip';
import type { UploadState } from '@/lib/models';

export const UPLOAD_STATES: Record<UploadState, ChipProps> = {
  pending: { label: 'Waiting to upload', icon: 'cloud-upload-outline', tone: 'accent' },
  uploaded: { label: 'Uploaded', icon: 'cloud-done-outline', tone: 'success' },
  failed: { label: 'Upload failed', icon: 'alert-circle-outline', tone: 'warning' },
};
