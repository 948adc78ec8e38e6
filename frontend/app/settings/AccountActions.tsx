import { useState, type ReactElement } from 'react';

import { DeleteAccountDialog } from '@/app/auth/DeleteAccountDialog';
import { SignOutDialog } from '@/app/auth/SignOutDialog';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useUser } from '@/hooks/useAuth';

export function AccountActions(): ReactElement {
  const user = useUser();
  const [dialog, setDialog] = useState<'signOut' | 'deleteAccount' | null>(null);
  const closeDialog = (): void => setDialog(null);
  return (
    <Section title={user.email ?? user.displayName}>
      <ListGroup>
        <ListRow icon="log-out-outline" label="Sign out" onPress={() => setDialog('signOut')} />
        <ListRow
          icon="trash-outline"
          label="Delete account"
          isDestructive
          onPress={() => setDialog('deleteAccount')}
        />
      </ListGroup>
      {dialog === 'signOut' && <SignOutDialog onClose={closeDialog} />}
      {dialog === 'deleteAccount' && <DeleteAccountDialog onClose={closeDialog} />}
    </Section>
  );
}
