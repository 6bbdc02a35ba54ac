import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {QueryState, Text} from '../base';
import {useTerms} from '../../hooks/auth/useFirstLogin';
import {spacing} from '../../theme';

/** The operator's terms and how to reach them. */
export const Terms = () => {
  const {t} = useTranslation();
  const query = useTerms();
  return (
    <QueryState compact query={query}>
      {({terms, contact}) => (
        <View style={styles.terms}>
          <Text selectable tone="long">
            {terms}
          </Text>
          {Boolean(contact) && (
            <Text selectable variant="chip">
              {t('auth.firstLogin.contact', {contact})}
            </Text>
          )}
        </View>
      )}
    </QueryState>
  );
};

const styles = StyleSheet.create({
  terms: {gap: spacing.sm},
});
