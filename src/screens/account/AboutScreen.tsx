import { ScrollView, StyleSheet, View } from 'react-native';
import { resolveApiUrl } from '../../api/urls';
import {
  ABOUT_SECTIONS,
  CREDITS,
} from '../../components/account/aboutSections';
import RowSection from '../../components/account/RowSection';
import Statement from '../../components/account/Statement';
import Icon from '../../components/ui/Icon';
import ListRow from '../../components/ui/ListRow';
import Logo from '../../components/ui/Logo';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import SectionLabel from '../../components/ui/SectionLabel';
import Text from '../../components/ui/Text';
import { spacing } from '../../config/theme';
import { useServerConfig } from '../../hooks/config/useServerConfig';
import { createThemedStyles } from '../../hooks/theme/createThemedStyles';
import { openUrl } from '../../utils/openUrl';

const LINK_ROW_PROPS = {
  role: 'link',
  trailing: <Icon name="open-in-new" size={18} color="textMuted" />,
} as const;

export default function AboutScreen() {
  const styles = useStyles();
  const { data: config } = useServerConfig();

  return (
    <Screen background="surface">
      <ScreenHeader title="About & disclaimer" />
      <ScrollView>
        <View style={styles.introduction}>
          <Logo size={64} />
          <Text variant="title">Dawuro</Text>
          <Text color="textSecondary" align="center">
            The dawuro is the town crier’s gong. It calls neighbours together to
            hear the news.
          </Text>
        </View>
        <View style={styles.sections}>
          {ABOUT_SECTIONS.map(({ label, statements }) => (
            <RowSection key={label} label={label}>
              {statements.map(statement => (
                <Statement key={statement.title} {...statement} />
              ))}
            </RowSection>
          ))}
          <RowSection label="Legal and contact">
            <ListRow
              {...LINK_ROW_PROPS}
              icon="shield-lock-outline"
              title="Privacy policy"
              onPress={() => openUrl(resolveApiUrl('/privacy'))}
            />
            <ListRow
              {...LINK_ROW_PROPS}
              icon="file-document-outline"
              title="Terms of use"
              onPress={() => openUrl(resolveApiUrl('/terms'))}
            />
            {config?.operatorEmail ? (
              <ListRow
                {...LINK_ROW_PROPS}
                icon="email-outline"
                title={`Contact ${config.operatorName}`}
                subtitle={config.operatorEmail}
                onPress={() => openUrl(`mailto:${config.operatorEmail}`)}
              />
            ) : null}
          </RowSection>
          <View style={styles.credits}>
            <SectionLabel>Credits</SectionLabel>
            {CREDITS.map(credit => (
              <Text key={credit} variant="caption" color="textMuted">
                {credit}
              </Text>
            ))}
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    introduction: {
      alignItems: 'center',
      gap: spacing.sm,
      padding: spacing.xl,
      backgroundColor: colors.primarySoft,
    },
    sections: {
      gap: spacing.lg,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xl,
    },
    credits: { gap: spacing.sm },
  }),
);
