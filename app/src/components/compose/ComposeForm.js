import {TEXT_LIMITS, readLink} from '@equestrian/rules';
import Link from 'lucide-react-native/icons/link';
import {memo, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner, Button, FormField, FormScreen, ModalHeader} from '../base';
import {isBlank} from '../../logic/compose/drafts';
import {useAddPhotos} from '../../hooks/compose/useAddPhotos';
import {useComposer} from '../../hooks/compose/useComposer';
import {useMentions} from '../../hooks/compose/useMentions';
import {errorMessage} from '../../i18n';
import {spacing} from '../../theme';
import {ComposeNotices} from './ComposeNotices';
import {HorseTagsField} from './HorseTagsField';
import {MentionChoices} from './MentionChoices';
import {PhotosField} from './PhotosField';
import {ProgressBar} from './ProgressBar';

const domainOf = link => readLink(link.trim()).domain ?? '';

export const ComposeForm = ({title, slot, params}) => {
  const {t} = useTranslation();
  const composer = useComposer(slot, params);
  const {form} = composer;
  const [adding, setAdding] = useState(false);
  const mentions = useMentions(form);
  const blank = useWatch({control: form.control, compute: isBlank});
  const editing = Boolean(params.postId);

  return (
    <FormScreen
      footer={
        mentions.people.length > 0 &&
        !form.isSubmitting && (
          <MentionChoices mentions={mentions} bleed={spacing.formGutter} />
        )
      }
      header={
        <>
          <ModalHeader
            title={title}
            action={
              <Button
                small
                title={t(editing ? 'common.save' : 'compose.publish')}
                loading={form.isSubmitting}
                disabled={blank || adding}
                onPress={form.submit}
              />
            }
          />
          {editing && form.isSubmitting && (
            <ProgressBar
              label={t('compose.saving')}
              progress={composer.progress}
              style={styles.pinned}
            />
          )}
          {form.formError && (
            <Banner
              tone="danger"
              message={errorMessage(form.formError)}
              style={styles.pinned}
            />
          )}
        </>
      }>
      <View style={[styles.fields, form.isSubmitting && styles.locked]}>
        <ComposeNotices
          editing={editing}
          refusal={slot.refusal}
          composer={composer}
        />
        <FormField
          multiline
          hideLabel
          control={form.control}
          name="text"
          label={t('compose.text')}
          placeholder={t(
            form.getValues('groupId')
              ? 'compose.newsPlaceholder'
              : 'compose.textPlaceholder',
          )}
          limit={TEXT_LIMITS.post}
          onSelectionChange={mentions.onSelectionChange}
          autoFocus={blank}
        />
        <DraftPhotos
          control={form.control}
          getValues={form.getValues}
          setValue={form.setValue}
          adding={adding}
          onAdding={setAdding}
        />
        <HorseTagsField control={form.control} />
        <LinkField control={form.control} />
      </View>
    </FormScreen>
  );
};

const LinkField = ({control}) => {
  const {t} = useTranslation();
  const domain = useWatch({control, name: 'externalLink', compute: domainOf});
  return (
    <FormField
      control={control}
      name="externalLink"
      label={t('compose.link')}
      aside={t('common.optional')}
      placeholder={t('compose.linkPlaceholder')}
      hint={domain && t('compose.linkHint', {domain})}
      icon={Link}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
};

// Kept apart, so that typing a mention draws no photo again.
const DraftPhotos = memo(({adding, onAdding, ...form}) => {
  const photos = useWatch({control: form.control, name: 'photos'});
  const picker = useAddPhotos(form, onAdding);
  return (
    <PhotosField
      photos={photos}
      adding={adding}
      error={picker.error}
      onAdd={picker.add}
      onChange={changed => form.setValue('photos', changed)}
    />
  );
});

const styles = StyleSheet.create({
  pinned: {marginHorizontal: spacing.formGutter, marginBottom: spacing.sm},
  fields: {gap: spacing.lg},
  locked: {pointerEvents: 'none'},
});
