import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';

import { saveModuleSchema, type SaveModuleRequest } from '../../domain/learning/contracts';
import type { LearningModule } from '../../domain/learning/module';
import { useLiveDocument } from '../../hooks/core/use-live-document';
import { useSaveModule } from '../../hooks/learning/use-modules';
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

const MODES = [
  { value: 'write', label: 'Write' },
  { value: 'preview', label: 'Preview' },
] as const;

function buildFormValues(moduleId: string, stored: LearningModule | null): SaveModuleRequest {
  const { title = '', body = '', isPublished = false, updatedAt = null } = stored ?? {};
  return { moduleId, title, body, isPublished, baseUpdatedAt: updatedAt };
}

function getSaveLabel(wasPublished: boolean, isPublished: boolean): string {
  if (wasPublished) return isPublished ? 'Save changes' : 'Save and unpublish';
  return isPublished ? 'Save and publish' : 'Save draft';
}

function ModuleEditor({ moduleId, stored }: { moduleId: string; stored: LearningModule | null }) {
  const [mode, setMode] = useState<(typeof MODES)[number]['value']>('write');
  const { control, handleSubmit, getValues, reset, formState } = useSchemaForm(
    saveModuleSchema,
    buildFormValues(moduleId, stored),
  );
  const { field: publishedField } = useController({ control, name: 'isPublished' });
  const saveModule = useSaveModule();
  const submitModule = handleSubmit(
    (values) => saveModule.mutate(values),
    () => setMode('write'),
  );

  // The first copy can come from the cache, so the form follows the stored module until it is edited.
  useEffect(() => {
    if (stored && !formState.isDirty) reset(buildFormValues(moduleId, stored));
  }, [moduleId, stored, formState.isDirty, reset]);

  useEffect(() => {
    if (saveModule.isSuccess) navigateBack();
  }, [saveModule.isSuccess]);

  return (
    <Screen
      header={
        <ScreenHeader title={stored ? 'Edit module' : 'New module'}>
          <SegmentedControl segments={MODES} value={mode} onChange={setMode} />
        </ScreenHeader>
      }
      footer={
        <>
          <ErrorNotice message={saveModule.errorMessage} />
          <Button
            label={getSaveLabel(stored?.isPublished ?? false, publishedField.value)}
            offlineLabel="Reconnect to save"
            isLoading={saveModule.isPending}
            onPress={submitModule}
          />
        </>
      }
    >
      <DiscardGuard hasChanges={formState.isDirty && !saveModule.isSuccess} />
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
                hint="This is also the name of the badge."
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
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}

export function NewModuleScreen() {
  const [moduleId] = useState(() => randomUUID());
  return <ModuleEditor moduleId={moduleId} stored={null} />;
}

export function EditModuleScreen() {
  const { moduleId } = useLocalSearchParams<{ moduleId: string }>();
  const stored = useLiveDocument('modules', moduleId);
  if (!stored.data) return <DocumentState title="Edit module" live={stored} skeleton="form" />;
  return <ModuleEditor moduleId={moduleId} stored={stored.data} />;
}
