import {useTranslation} from 'react-i18next';
import {FieldFrame, QueryState, Text} from '..';
import {useTerms} from '../../hooks/auth/useFirstLogin';

/** The operator's terms and how to reach them. */
export const Terms = () => {
  const {t} = useTranslation();
  const query = useTerms();
  return (
    <FieldFrame label={t('auth.firstLogin.terms')}>
      <QueryState compact query={query}>
        {({terms, contact}) => (
          <>
            <Text selectable variant="small" tone="long">
              {terms}
            </Text>
            {Boolean(contact) && (
              <Text selectable variant="chip">
                {t('auth.firstLogin.contact', {contact})}
              </Text>
            )}
          </>
        )}
      </QueryState>
    </FieldFrame>
  );
};
