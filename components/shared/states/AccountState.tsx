import type { LiveData } from '../../../hooks/core/use-live-data';
import { DeletedAccountScreen } from './DeletedAccountScreen';
import { DocumentState } from './DocumentState';

/** `DocumentState` for a user's own document, which is missing only once their account has been deleted. */
export function AccountState({ title, documentQuery }: { title: string; documentQuery: LiveData<unknown> }) {
  if (documentQuery.data !== null)
    return <DocumentState title={title} documentQuery={documentQuery} skeleton="profile" />;
  return (
    <DeletedAccountScreen
      title={title}
      description="They asked to leave Hotpass, so their details have been removed."
    />
  );
}
