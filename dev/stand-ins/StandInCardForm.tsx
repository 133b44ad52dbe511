import { httpsCallable, type Functions } from 'firebase/functions';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/shared/controls/Button';
import { ChoiceCard } from '../../components/shared/controls/ChoiceCard';
import { ErrorNotice } from '../../components/shared/states/Notice';
import { formatPence } from '../../domain/core/money';
import { useAction } from '../../hooks/core/use-callable';
import type { CardFormProps } from '../../lib/gateways/types';
import type { PaymentOutcome } from '../FakePaymentGateway';

const TEST_CARDS: { outcome: PaymentOutcome; title: string; description: string }[] = [
  { outcome: 'paid', title: 'Test card ending 4242', description: 'The payment succeeds' },
  { outcome: 'declined', title: 'Test card ending 0002', description: 'The bank declines it' },
  { outcome: 'error', title: 'Test card ending 0119', description: 'The provider has an error' },
];

/** Returns a card form whose chosen test card sets the next result of `FakePaymentGateway`. */
export function createStandInCardForm(functions: Functions) {
  const setPaymentOutcome = httpsCallable(functions, 'setDevPaymentOutcome');
  return function StandInCardForm({ invoiceId, totalPence, isPaying, onSubmit }: CardFormProps) {
    const [selectedOutcome, setSelectedOutcome] = useState<PaymentOutcome>('paid');
    const submitCard = useAction((outcome: PaymentOutcome) => setPaymentOutcome({ invoiceId, outcome }), {
      errorDisplay: 'inline',
    });
    return (
      <View className="gap-3">
        <View role="radiogroup" aria-label="Card" className="gap-2">
          {TEST_CARDS.map(({ outcome, ...text }) => (
            <ChoiceCard
              key={outcome}
              {...text}
              icon={CreditCard}
              isSelected={outcome === selectedOutcome}
              onPress={() => setSelectedOutcome(outcome)}
            />
          ))}
        </View>
        <ErrorNotice message={submitCard.errorMessage} />
        <Button
          label={`Pay ${formatPence(totalPence)}`}
          offlineLabel="Can’t pay offline"
          isLoading={isPaying || submitCard.isPending}
          onPress={() => submitCard.mutate(selectedOutcome, { onSuccess: onSubmit })}
        />
      </View>
    );
  };
}
