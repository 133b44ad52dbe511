import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';

import { saveModuleSchema, type SaveModuleRequest } from '../../domain/learning/contracts';
import type { LearningModule } from '../../domain/learning/module';
import { useInitialData } from '../../hooks/core/use-initial-data';
import { useLiveDocument } from '../../hooks/core/use-live-document';
import { useRetireModule, useSaveModule } from '../../hooks/learning/use-modules';
import { useSchemaForm } from '../../hooks/ui/use-schema-form';
import { Button } from '../shared/controls/Button';
import { SegmentedControl } from '../shared/controls/SegmentedControl';
import { SwitchRow } from '../shared/controls/SwitchRow';
import { DiscardGuard } from '../shared/forms/DiscardGuard';
import { FormTextField } from '../shared/forms/FormTextField';
import { Card } from '../shared/layout/Card';
import { Screen } from '../shared/layout/Screen';
import { navigateBack, ScreenHeader } from '../shared/layout/ScreenHeader';
import { ScrollContent } from '../shared/layout/ScrollContent';
import { DocumentState } from '../shared/states/DocumentState';
import { ErrorNotice } from '../shared/states/Notice';
import { ModuleArticle } from './ModuleArticle';
import { RetireModuleButton } from './RetireModuleButton';

const MODES = [
  { value: 'write', label: 'Write' },
  { value: 'preview', label: 'Preview' },
] as const;
const RENAME_HINT = 'Once a chef has completed it, a new title makes a new module. They keep their badge.';

function buildFormValues(editId: string, stored: LearningModule | null): SaveModuleRequest {
  const { id = null, title = '', body = '', isPublished = false, updatedAt = null } = stored ?? {};
  return { moduleId: id, editId, title, body, isPublished, baseUpdatedAt: updatedAt };
}

function getSaveLabel(wasPublished: boolean, isPublished: boolean): string {
  if (wasPublished) return isPublished ? 'Save changes' : 'Save and unpublish';
  return isPublished ? 'Save and publish' : 'Save draft';
}

function ModuleEditor({ stored }: { stored: LearningModule | null }) {
  const [editId] = useState(() => randomUUID());
  const [mode, setMode] = useState<(typeof MODES)[number]['value']>('write');
  const { control, handleSubmit, getValues, formState } = useSchemaForm(
    saveModuleSchema,
    buildFormValues(editId, stored),
  );
  const { field: publishedField } = useController({ control, name: 'isPublished' });
  const saveMutation = useSaveModule();
  const retireMutation = useRetireModule();
  const isFinished = saveMutation.isSuccess || retireMutation.isSuccess;
  const submitModule = handleSubmit(
    (values) => saveMutation.mutate(values),
    () => setMode('write'),
  );

  useEffect(() => {
    if (isFinished) navigateBack();
  }, [isFinished]);

  return (
    <Screen
      header={
        <ScreenHeader title={stored ? 'Edit module' : 'New module'}>
          <SegmentedControl segments={MODES} value={mode} onChange={setMode} />
        </ScreenHeader>
      }
      footer={
        <>
          <ErrorNotice message={saveMutation.errorMessage} />
          <Button
            label={getSaveLabel(stored?.isPublished ?? false, publishedField.value)}
            offlineLabel="Reconnect to save"
            isLoading={saveMutation.isPending}
            onPress={submitModule}
          />
        </>
      }
    >
      <DiscardGuard hasChanges={formState.isDirty && !isFinished} />
      <ScrollContent>
        {mode === 'preview' ? (
          <ModuleArticle
            title={getValues('title').trim() || 'Untitled'}
            body={getValues('body').trim() || 'Nothing written yet.'}
          />
        ) : (
          <>
            <Card>
              <SwitchRow
                label="Published"
                hint="Chefs see only published modules. They keep any badge they’ve earned."
                value={publishedField.value}
                onChange={publishedField.onChange}
              />
            </Card>
            <Card>
              <FormTextField
                control={control}
                name="title"
                label="Title"
                placeholder="For example: Knife care"
                hint={stored ? RENAME_HINT : 'This is also the name of the badge.'}
              />
              <FormTextField
                control={control}
                name="body"
                label="Text"
                placeholder={'Open with a one-line summary.\n\n# A heading\n- A bullet point'}
                hint="Start a line with “# ” for a heading or “- ” for a bullet. Up to 20,000 characters."
                multiline
              />
            </Card>
            {stored && <RetireModuleButton moduleId={stored.id} retireMutation={retireMutation} />}
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}

export function NewModuleScreen() {
  return <ModuleEditor stored={null} />;
}

export function EditModuleScreen() {
  const { moduleId } = useLocalSearchParams<{ moduleId: string }>();
  const moduleQuery = useInitialData(useLiveDocument('modules', moduleId));
  if (!moduleQuery.data)
    return <DocumentState title="Edit module" documentQuery={moduleQuery} skeleton="form" />;
  return <ModuleEditor stored={moduleQuery.data} />;
}
