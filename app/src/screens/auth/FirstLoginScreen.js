import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  FieldFrame,
  FormScreen,
  SubmitButton,
  Text,
} from '../../components/base';
import {AccountTypeField} from '../../components/auth/AccountTypeField';
import {Terms} from '../../components/auth/Terms';
import {NameFields} from '../../components/profile/NameFields';
import {useSession} from '../../contexts/SessionContext';
import {useFirstLoginForm} from '../../hooks/auth/useFirstLogin';
import {spacing} from '../../theme';

export const FirstLoginScreen = () => {
  const {t} = useTranslation();
  const {signOut} = useSession();
  const form = useFirstLoginForm();

  return (
    <FormScreen
      footer={
        <View style={styles.footer}>
          <SubmitButton form={form} title={t('auth.firstLogin.continue')} />
          <Text centred variant="caption" tone="muted">
            {t('auth.firstLogin.agreement')}
          </Text>
        </View>
      }>
      <View style={styles.heading}>
        <Text role="heading" variant="title">
          {t('auth.firstLogin.title')}
        </Text>
        <Text tone="muted">{t('auth.firstLogin.subtitle')}</Text>
      </View>
      <NameFields control={form.control} setFocus={form.setFocus} />
      <AccountTypeField control={form.control} />
      <FieldFrame label={t('auth.firstLogin.terms')}>
        <Terms />
      </FieldFrame>
      <Button
        small
        variant="plain"
        title={t('auth.firstLogin.switchAccount')}
        onPress={signOut}
      />
    </FormScreen>
  );
};

const styles = StyleSheet.create({
  heading: {gap: spacing.xs, paddingTop: spacing.lg},
  footer: {gap: spacing.sm},
});
