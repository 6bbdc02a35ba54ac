import {useNavigation} from '@react-navigation/native';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Banner,
  Button,
  QueryState,
  Skeleton,
  Text,
  useActionMenu,
  useToast,
} from '../base';
import {SparklesIcon} from '../../assets/icons';
import {useSetParent} from '../../hooks/pedigree/useEntryChanges';
import {usePedigree} from '../../hooks/pedigree/usePedigree';
import {radii, spacing} from '../../theme';
import {joinFacts} from '../horses/horseFacts';
import {AncestorSheet} from './AncestorSheet';
import {InbreedingPanel} from './InbreedingPanel';
import {PedigreeTree} from './PedigreeTree';
import {generatedShare, treeSlots} from './treeSlots';
import {entryFacts, entryName, placeName} from './wording';

/**
 * Inbreeding, the tree and "Ask about pedigree", for a parent with gutters.
 * With `horseId` the chat is about that horse; `readOnly` shows what a visitor sees.
 */
export const PedigreePanel = ({pedigreeId, horseId, readOnly, style}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = usePedigree(pedigreeId);

  const ask = () =>
    navigation.push('Chat', {
      adviser: 'pedigree',
      ...(horseId ? {horseId} : {pedigreeId}),
    });

  return (
    <View style={[styles.panel, style]}>
      <QueryState compact query={query} skeleton={<PanelSkeleton />}>
        {tree => (
          <>
            <Ancestry tree={tree} readOnly={readOnly} />
            <Button
              variant="black"
              icon={SparklesIcon}
              title={t('pedigree.ask')}
              onPress={ask}
            />
          </>
        )}
      </QueryState>
    </View>
  );
};

const Ancestry = ({tree, readOnly}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showMenu = useActionMenu();
  const toast = useToast();
  const setParent = useSetParent();
  const [filling, setFilling] = useState(null);
  const slots = treeSlots(tree, {readOnly});
  const generated = generatedShare(tree);

  const open = slot => {
    if (!slot.entry) {
      setFilling(slot);
    } else if (slot.entry.withheld) {
      toast.show(t('horses.privacy.ancestor'));
    } else {
      navigation.push('Pedigree', {pedigreeId: slot.entry.id});
    }
  };

  const menuRow = slot =>
    (slot.entry || slot.fillable) && {
      label: entryName(slot.entry) ?? t(`pedigree.add.${slot.role}`),
      hint:
        slot.entry &&
        joinFacts([placeName([slot.role]), entryFacts(slot.entry)]),
      icon: slot.fillable ? Plus : undefined,
      onPress: () => open(slot),
    };

  const openCell = cell =>
    cell.length === 1
      ? open(cell[0])
      : showMenu({
          title: t('pedigree.parentsOf', {name: cell[0].foal.name}),
          actions: cell.map(menuRow),
        });

  return (
    <>
      {tree.completeness.known > 0 ? (
        <InbreedingPanel tree={tree} />
      ) : (
        <Text tone="muted">
          {t(slots[0].fillable ? 'pedigree.blank.own' : 'pedigree.blank.other')}
        </Text>
      )}
      {generated !== 'none' && (
        <Banner
          icon={FlaskConical}
          message={t(`pedigree.generated.${generated}`)}
        />
      )}
      <PedigreeTree slots={slots} onPress={openCell} />
      {filling && (
        <AncestorSheet
          role={filling.role}
          foal={filling.foal}
          onChoose={parent => setParent.mutateAsync({...filling, parent})}
          onClosed={() => setFilling(null)}
        />
      )}
    </>
  );
};

const PanelSkeleton = () => (
  <>
    <Skeleton height={100} radius={radii.card} />
    <Skeleton height={246} radius={radii.photo} />
    <Skeleton height={246} radius={radii.photo} />
  </>
);

const styles = StyleSheet.create({
  panel: {gap: spacing.md},
});
