import type { HiddenAuthor } from '@escape-room/contract';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUnhideAuthorMutation } from '../../api/reviews';
import { Button } from '../../ui/Button';
import { ErrorBanner } from '../../ui/ErrorBanner';
import { ListRow } from '../../ui/ListRow';
import { RowLabel, rowStyles } from '../../ui/RowLabel';
import { Sheet } from '../../ui/Sheet';

export function HiddenAuthors({ authors }: { authors: HiddenAuthor[] }): ReactElement {
  const { t } = useTranslation();
  const unhideMutation = useUnhideAuthorMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = t('reviews.hiddenAuthors.title');
  return (
    <>
      <ListRow
        icon={EyeOff}
        label={title}
        value={String(authors.length)}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet isVisible={isSheetVisible} title={title} onClose={() => setIsSheetVisible(false)}>
        <ErrorBanner error={unhideMutation.error} />
        {authors.map(({ id, firstName }) => (
          <View key={id} style={rowStyles.row}>
            <RowLabel label={firstName} />
            <Button
              variant="secondary"
              label={t('reviews.hiddenAuthors.show')}
              accessibilityLabel={t('reviews.hiddenAuthors.showAuthor', { name: firstName })}
              isLoading={unhideMutation.isPending && unhideMutation.variables.params.id === id}
              onPress={() => unhideMutation.mutate({ params: { id } })}
            />
          </View>
        ))}
      </Sheet>
    </>
  );
}
