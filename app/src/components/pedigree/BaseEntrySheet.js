import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Sheet} from '../base/Sheet';
import {EntrySearch} from './EntrySearch';

/** Finds a horse's own entry in the pedigree base. It opens when mounted. */
export const BaseEntrySheet = ({name, sex, onChoose, onClosed}) => {
  const {t} = useTranslation();
  const [visible, setVisible] = useState(true);
  const [text, setText] = useState(name);

  return (
    <Sheet
      tall
      scroll={false}
      visible={visible}
      title={t('pedigree.link.placeholder')}
      onClose={() => setVisible(false)}
      onClosed={onClosed}>
      <EntrySearch
        text={text}
        onChangeText={setText}
        sex={sex && (sex === 'mare' ? 'mare' : 'male')}
        source="base"
        hint={t('pedigree.link.searchHint')}
        onChoose={entry => {
          onChoose(entry);
          setVisible(false);
        }}
      />
    </Sheet>
  );
};
