import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../base';
import {CareCardSheet} from './CareCardSheet';

/** For a horse's keepers. Takes Button's props. */
export const CareCardButton = ({horse, ...props}) => {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        small
        icon={ClipboardList}
        title={t('records.card.title')}
        onPress={() => setIsOpen(true)}
        {...props}
      />
      {isOpen && (
        <CareCardSheet horse={horse} onClosed={() => setIsOpen(false)} />
      )}
    </>
  );
};
