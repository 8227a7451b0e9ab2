import { formatMoney } from '@escape-room/i18n';
import { useMutation } from '@tanstack/react-query';
import ky from 'ky';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CheckoutLauncher, CheckoutViewProps } from '../src/device/DeviceServices';
import { useLanguage } from '../src/i18n/useLanguage';
import { AppFrame } from '../src/ui/AppFrame';
import { Banner } from '../src/ui/Banner';
import { Button } from '../src/ui/Button';
import { IconCircle } from '../src/ui/IconCircle';
import { QueuedModal } from '../src/ui/QueuedModal';
import { Screen } from '../src/ui/Screen';
import { Text } from '../src/ui/Text';
import { spacing } from '../src/ui/theme';

const TEXT = {
  en: {
    title: 'Test checkout',
    description: 'This screen replaces the payment provider. No money is charged.',
    approve: 'Approve',
    reject: 'Reject',
    leave: 'Leave without paying',
    failure: 'The development server did not record the result. Try again.',
  },
  es: {
    title: 'Pago de prueba',
    description: 'Esta pantalla reemplaza al proveedor de pagos. No se cobra nada.',
    approve: 'Aprobar',
    reject: 'Rechazar',
    leave: 'Salir sin pagar',
    failure: 'El servidor de desarrollo no registró el resultado. Probá de nuevo.',
  },
};

export function createFakeCheckoutLauncher(apiUrl: string): CheckoutLauncher {
  function FakeCheckoutView({ paymentId, amountCents, onClose }: CheckoutViewProps): ReactElement {
    const language = useLanguage();
    const text = TEXT[language];
    const decision = useMutation({
      mutationFn: (action: 'approve' | 'reject') =>
        ky.post(`${apiUrl}/dev/payments/${paymentId}/${action}`, { json: {} }),
    });

    const footer = (
      <>
        {decision.isError && <Banner tone="danger" message={text.failure} />}
        {(['approve', 'reject'] as const).map((action) => (
          <Button
            key={action}
            variant={action === 'approve' ? 'primary' : 'danger'}
            label={text[action]}
            isLoading={decision.isPending && decision.variables === action}
            isDisabled={decision.isPending}
            onPress={() => decision.mutate(action, { onSuccess: () => onClose() })}
          />
        ))}
        <Button variant="text" label={text.leave} onPress={onClose} />
      </>
    );

    return (
      <QueuedModal aria-label={text.title} onRequestClose={() => onClose()}>
        <AppFrame>
          <Screen title={text.title} hasBackButton={false} footer={footer}>
            <View style={styles.summary}>
              <IconCircle icon={CreditCard} />
              <Text variant="display">{formatMoney(amountCents, language)}</Text>
              <Text color="textMuted" align="center">
                {text.description}
              </Text>
            </View>
          </Screen>
        </AppFrame>
      </QueuedModal>
    );
  }

  return { CheckoutView: FakeCheckoutView };
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
});
