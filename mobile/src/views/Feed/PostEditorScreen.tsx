import { useNavigation } from '@react-navigation/native';
import type { Post } from '@throughline/domain/entities';
import { idSchema } from '@throughline/domain/fields';
import { messageSchema } from '@throughline/domain/mentions';
import { pick } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { MentionField } from '../../components/Feed/MentionField';
import { usePostPhoto } from '../../components/Feed/Photo';
import { PhotoInput } from '../../components/Feed/PhotoInput';
import { getPostDraftName, useDraftForm } from '../../components/Feed/useDraftForm';
import { EditorScreen, SelectField } from '../../components/Form';
import { RecordScreen } from '../../components/Layout';
import { DISCARD_CONFIRMATION, useConfirm } from '../../hooks/useConfirm';
import { useInitiativeOptions } from '../../hooks/useInitiativeOptions';
import { usePreference } from '../../hooks/usePreference';
import { useAdapters, useWrites } from '../../hooks/useSession';
import { useZodForm } from '../../hooks/useZodForm';
import type { RouteParams, ScreenProps } from '../../navigation/routes';
import type { LocalFile } from '../../sync/commands';

const photoSchema = z.custom<LocalFile>().nullable();
const newPostSchema = messageSchema.extend({ initiative_id: idSchema.nullable(), photo: photoSchema });
const editedPostSchema = messageSchema.extend({ photo: z.literal('unchanged').or(photoSchema) });

const BODY_FIELD_PROPS = {
  label: 'Your post',
  isLabelHidden: true,
  placeholder: 'Share an update',
  hint: 'Type @ to mention a colleague.',
  style: { minHeight: 144, maxHeight: 280 },
};

function NewPostForm({ initiativeId, initialField }: NonNullable<RouteParams['PostEditor']>): ReactNode {
  const navigation = useNavigation();
  const writes = useWrites();
  const { fileStore } = useAdapters();
  const confirmAction = useConfirm();
  const draftName = getPostDraftName(initiativeId);
  const [draft, saveDraft] = usePreference<unknown>(draftName, null);
  const form = useDraftForm({
    draftName,
    schema: newPostSchema,
    emptyValues: { body: '', mentioned_member_ids: [], initiative_id: initiativeId ?? null, photo: null },
    onSubmit: ({ photo, ...values }) =>
      writes.createRecord('post', values, { attachment: photo ?? undefined }),
  });
  const { control } = form;
  const { value: photo, onChange: setPhoto } = useController({ control, name: 'photo' }).field;
  const initiativeOptions = useInitiativeOptions(initiativeId);

  // The photo is persisted when it is picked, because the draft outlives the cache directory.
  async function replacePhoto(file: LocalFile | null): Promise<void> {
    setPhoto(file && (await fileStore.persistFile(file)));
    if (photo) await fileStore.deleteFile(photo);
  }

  async function discardDraft(): Promise<void> {
    if (!(await confirmAction({ ...DISCARD_CONFIRMATION, title: 'Discard this draft?' }))) return;
    saveDraft(null);
    navigation.goBack();
    if (photo) await fileStore.deleteFile(photo);
  }

  return (
    <EditorScreen
      title="New post"
      submitLabel="Post"
      form={form}
      hasDraft
      deleteAction={draft !== null && { label: 'Discard draft', onPress: discardDraft }}
    >
      <SelectField
        control={control}
        name="initiative_id"
        label="Post to"
        options={initiativeOptions}
        emptyLabel="Everyone"
        unlistedLabel="A closed or deleted initiative"
      />
      <MentionField control={control} {...BODY_FIELD_PROPS} autoFocus={!initialField} />
      <PhotoInput value={photo} onChange={replacePhoto} autoFocus={initialField === 'photo'} />
    </EditorScreen>
  );
}

function EditPostForm({ post }: { post: Post }): ReactNode {
  const writes = useWrites();
  const { fileStore } = useAdapters();
  const storedPhoto = usePostPhoto(post);
  const form = useZodForm({
    schema: editedPostSchema,
    defaultValues: { ...pick(post, ['body', 'mentioned_member_ids']), photo: 'unchanged' },
    onSubmit: async ({ photo }, { photo: _photoChanges, ...changes }) =>
      writes.updateRecord(
        'post',
        post.id,
        { ...changes, ...(photo === null && { image_path: null }) },
        { attachment: photo && photo !== 'unchanged' ? await fileStore.persistFile(photo) : undefined },
      ),
  });
  const { value: photo, onChange: setPhoto } = useController({ control: form.control, name: 'photo' }).field;
  return (
    <EditorScreen title="Edit post" form={form}>
      <MentionField control={form.control} {...BODY_FIELD_PROPS} />
      <PhotoInput value={photo === 'unchanged' ? storedPhoto : photo} onChange={setPhoto} />
    </EditorScreen>
  );
}

export function PostEditorScreen({ route: { params } }: ScreenProps<'PostEditor'>): ReactNode {
  if (!params?.postId) return <NewPostForm {...params} />;
  return (
    <RecordScreen isEditor entityName="post" id={params.postId}>
      {(post) => <EditPostForm post={post} />}
    </RecordScreen>
  );
}
