import { calculateCancellationDeadline, type Room } from '@escape-room/contract';
import { formatMoney } from '@escape-room/i18n';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ApiError } from '../../api/ApiError';
import { useProfile } from '../../api/profile';
import { useServerTime } from '../../api/serverTime';
import { AmountRow } from '../../components/booking/AmountRow';
import { BalanceDeduction } from '../../components/booking/BalanceDeduction';
import { BalanceSwitch } from '../../components/booking/BalanceSwitch';
import { BookingTerms } from '../../components/booking/BookingTerms';
import { GameSummary } from '../../components/booking/GameSummary';
import { PayButton } from '../../components/booking/PayButton';
import { useLanguage } from '../../i18n/useLanguage';
import { Divider } from '../../ui/Divider';
import { Stepper } from '../../ui/Stepper';
import { calculateQuote, type CheckoutSelection, type Quote } from './calculateQuote';
import { CheckoutError } from './CheckoutError';
import { CheckoutSheetContent } from './CheckoutSheet';
import { PaymentModeSelector } from './PaymentModeSelector';
import { ShareCountStepper } from './ShareCountStepper';

interface CheckoutFormProps {
  room: Room;
  startsAt: string;
  initialPlayerCount: number | undefined;
  isSubmitting: boolean;
  error: ApiError | null;
  onChange: () => void;
  onConfirm: (quote: Quote) => void;
}

export function CheckoutForm({
  room,
  startsAt,
  initialPlayerCount,
  isSubmitting,
  error,
  onChange,
  onConfirm,
}: CheckoutFormProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const currentTime = useServerTime();
  const { balanceCents, preferredPlayers } = useProfile();
  const [selection, setSelection] = useState<CheckoutSelection>({
    playerCount: initialPlayerCount ?? preferredPlayers ?? room.minPlayers,
    isSplit: false,
    shareCount: null,
    applyBalance: true,
  });
  const { venue } = room;
  const startTime = new Date(startsAt);
  const quote = calculateQuote(selection, { room, startsAt: startTime, balanceCents, currentTime });
  const { group, paymentSplit } = quote;
  const { chargeCents, balanceUsedCents } = paymentSplit;

  function updateSelection(changes: Partial<CheckoutSelection>): void {
    setSelection({ ...selection, ...changes });
    onChange();
  }

  const footer = (
    <>
      {error && <CheckoutError error={error} quote={quote} onSelectionChange={updateSelection} />}
      <PayButton
        label={
          chargeCents === 0 && balanceUsedCents > 0
            ? t('checkout.confirmWithBalance', { amount: formatMoney(balanceUsedCents, language) })
            : t('checkout.confirm', { amount: formatMoney(chargeCents, language) })
        }
        isLoading={isSubmitting}
        onPress={() => onConfirm(quote)}
      />
    </>
  );

  return (
    <CheckoutSheetContent footer={footer}>
      <GameSummary game={{ room, venue, startsAt }} />
      <Stepper
        label={t('booking.players')}
        description={t('checkout.pricePerPlayer', {
          amount: formatMoney(room.pricePerPlayerCents, language),
        })}
        value={quote.playerCount}
        min={room.minPlayers}
        max={room.maxPlayers}
        isDisabled={isSubmitting}
        onChange={(playerCount) => updateSelection({ playerCount })}
      />
      <PaymentModeSelector
        quote={quote}
        isDisabled={isSubmitting}
        onChange={(isSplit) => updateSelection({ isSplit })}
      />
      <View>
        {group && (
          <ShareCountStepper
            room={room}
            group={group}
            isDisabled={isSubmitting}
            onChange={(shareCount) => updateSelection({ shareCount })}
          />
        )}
        <BalanceSwitch
          balanceCents={balanceCents}
          isOn={quote.applyBalance}
          isDisabled={isSubmitting}
          onChange={(applyBalance) => updateSelection({ applyBalance })}
        />
      </View>
      <Divider />
      <View>
        <AmountRow
          label={t('booking.total')}
          amountCents={quote.totalCents}
          isEmphasized={!group && balanceUsedCents === 0}
        />
        {group && (
          <>
            <AmountRow
              label={t('checkout.memberShare', { count: group.shareCount - 1 })}
              amountCents={group.memberShareCents}
            />
            <AmountRow
              label={t('booking.yourShare')}
              amountCents={group.organiserShareCents}
              isEmphasized={balanceUsedCents === 0}
            />
          </>
        )}
        <BalanceDeduction {...paymentSplit} />
      </View>
      <BookingTerms
        isBooker
        cancellationDeadline={calculateCancellationDeadline(
          startTime,
          venue.cancellationCutoffHours,
        )}
        groupDeadline={group?.deadline}
        timeZone={venue.timeZone}
      />
    </CheckoutSheetContent>
  );
}
