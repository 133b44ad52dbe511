import { useEffect } from 'react';

import type { Client } from '../../domain/accounts/client';
import { businessSchema } from '../../domain/accounts/contracts';
import { formatPhoneNumber } from '../../domain/core/text/format-phone';
import { useClient, useUpdateBusiness } from '../../hooks/accounts/use-client';
import { useUser } from '../../hooks/auth/use-session';
import { useInitialData } from '../../hooks/core/use-initial-data';
import { useSchemaForm } from '../../hooks/ui/use-schema-form';
import { Button } from '../shared/controls/Button';
import { DiscardGuard } from '../shared/forms/DiscardGuard';
import { Card } from '../shared/layout/Card';
import { Screen } from '../shared/layout/Screen';
import { navigateBack, ScreenHeader } from '../shared/layout/ScreenHeader';
import { ScrollContent } from '../shared/layout/ScrollContent';
import { DocumentState } from '../shared/states/DocumentState';
import { ErrorNotice } from '../shared/states/Notice';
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
    <DocumentState title={TITLE} documentQuery={client} skeleton="form" />
  );
}
