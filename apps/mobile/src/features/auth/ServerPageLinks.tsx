import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServerPageOpener, type ServerPage } from '../../components/useServerPageOpener';
import { TextLink } from '../../ui/TextLink';
import { spacing } from '../../ui/theme';

export function ServerPageLinks({
  pages,
  isCentered,
}: {
  pages: ServerPage[];
  isCentered?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const openServerPage = useServerPageOpener();
  return (
    <View style={[styles.links, isCentered && styles.centeredLinks]}>
      {pages.map((page) => (
        <TextLink
          key={page}
          color="textMuted"
          label={t(`common.serverPages.${page}`)}
          onPress={() => openServerPage(page)}
        />
      ))}
    </View>
  );
}

/** Argentine law requires the withdrawal link to be visible on first access, without an account. */
export function ConsumerLinks(): ReactElement {
  return (
    <View style={styles.consumerLinks}>
      <ServerPageLinks pages={['withdrawal', 'contact']} isCentered />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  centeredLinks: { justifyContent: 'center' },
  // The links' touch targets already provide the footer's vertical padding.
  consumerLinks: { marginTop: -spacing.sm, marginBottom: -spacing.sm },
});
