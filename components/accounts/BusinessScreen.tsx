import { useEffect } from 'react';

import { businessSchema } from '../../domain/callables/accounts';
import { formatPhoneNumber } from '../../domain/format-phone';
import type { Client } from '../../domain/models/client';
import { useClient, useUpdateBusiness } from '../../hooks/use-client';
import { useInitialData } from '../../hooks/use-initial-data';
import { useSchemaForm } from '../../hooks/use-schema-form';
import { useUser } from '../../hooks/use-session';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { DiscardGuard } from '../shared/DiscardGuard';
import { DocumentState } from '../shared/DocumentState';
import { ErrorNotice } from '../shared/Notice';
import { Screen } from '../shared/Screen';
import { navigateBack, ScreenHeader } from '../shared/ScreenHeader';
import { ScrollContent } from '../shared/ScrollContent';
import { BillingFields, BusinessNameField, ContactFields } from './BusinessFields';

const TITLE = 'Business details';

function BusinessForm({ client: { id, ownerUserId, ...business } }: { client: Client }) {
  const form = useSchemaForm(businessSchema, {
    ...business,
    phone: formatPhoneNumber(useUser().phone ?? ''),
  });
  const { mutate, isPending, isSuccess, errorMessage } = useUpdateBusiness();
  const submitForm = form.handleSubmit((values) => mutate(values));
  useEffect(() => {
    if (isSuccess) navigateBack();
  }, [isSuccess]);
  return (
    <Screen
      header={<ScreenHeader title={TITLE} subtitle="Used on invoices from now on" />}
      footer={
        <>
          <ErrorNotice message={errorMessage} />
          <Button
            label="Save details"
            offlineLabel="Can’t save offline"
            isLoading={isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScrollContent>
        <Card>
          <BusinessNameField form={form} onDone={() => form.setFocus('contactName')} />
          <ContactFields form={form} onDone={() => form.setFocus('billingEmail')} />
        </Card>
        <Card>
          <BillingFields form={form} onDone={() => void submitForm()} />
        </Card>
      </ScrollContent>
      <DiscardGuard hasChanges={form.formState.isDirty && !isSuccess} />
    </Screen>
  );
}

export function BusinessScreen() {
  const client = useInitialData(useClient());
  return client.data ? (
    <BusinessForm client={client.data} />
  ) : (
    <DocumentState title={TITLE} live={client} skeleton="form" />
  );
}
