// ─── Component: a task's title, assignee, due date and attachments ───────────

import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';

import { memberName } from '#domain/chat/conversations';
import type { Conversation } from '#domain/model/chat';
import { taskDetailsSchema } from '#domain/schemas/chat';
import { useChat } from '../../context/ChatContext';
import { useSubmission } from '../../hooks/form/useSubmission';
import { idOfFile, type ShownFile } from '../../services/chat/thread';
import { discardFiles, type LocalFile } from '../../services/media/localFiles';
import { saveTask } from '../../services/tasks/taskChanges';
import { AttachMenu } from '../chat/files/AttachMenu';
import { FileTray } from '../chat/files/FileTray';
import { ChoiceField } from '../form/ChoiceField';
import { FormPage } from '../form/FormPage';
import { Labelled } from '../form/Labelled';
import { MomentField } from '../form/MomentField';
import { TextField } from '../form/TextField';
import { Button } from '../ui/Button';
import type { Choice } from '../ui/ChoiceSheet';
import { Stack } from '../ui/Stack';

const schema = taskDetailsSchema.extend({ files: z.array(z.custom<ShownFile>()) });

export type TaskValues = z.infer<typeof schema>;

function assigneeChoices(conversation: Conversation): Choice<string | null>[] {
  const members = conversation.memberIds
    .map((id) => ({ value: id, label: memberName(conversation, id) }))
    .sort((a, b) => a.label.localeCompare(b.label));
  return [{ value: null, label: 'Nobody yet' }, ...members];
}

/** Without a `taskId` it adds a task. */
export function TaskForm({ initial, taskId }: { initial: TaskValues; taskId?: string }): ReactNode {
  const chat = useChat();
  const navigation = useNavigation();
  const [original] = useState(taskId ? { ...initial, taskId } : undefined);
  const [attaching, setAttaching] = useState(false);
  /** Picked here and not handed to the send queue, so they are deleted with the form. */
  const unclaimed = useRef<LocalFile[]>([]);
  useEffect(() => () => void discardFiles(unclaimed.current), []);

  const submission = useSubmission({
    schema,
    initial,
    async save(values) {
      await saveTask(chat, values, original);
      const claimed = values.files.map(idOfFile);
      unclaimed.current = unclaimed.current.filter(({ id }) => !claimed.includes(id));
      navigation.goBack();
    },
  });
  const { control } = submission.form;
  const { value: files, onChange: setFiles } = useController({ control, name: 'files' }).field;

  function attach(added: LocalFile[]): void {
    unclaimed.current.push(...added);
    setFiles([...submission.form.getValues('files'), ...added]);
  }

  return (
    <FormPage
      title={taskId ? 'Edit task' : 'New task'}
      subtitle={chat.title}
      submitLabel={taskId ? 'Save' : 'Add task'}
      submission={submission}
    >
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder="What needs doing?"
        multiline
        autoFocus={initial.title === ''}
      />
      <ChoiceField
        control={control}
        name="assigneeId"
        label="Assignee"
        choices={assigneeChoices(chat.conversation)}
      />
      <MomentField control={control} name="due" label="Due date" mode="date" optional />
      <Labelled label="Attachments">
        <Stack gap="sm">
          <FileTray
            files={files}
            onRemove={(file) => setFiles(files.filter((other) => other !== file))}
          />
          <Button look="glass" icon="attach" label="Attach" onPress={() => setAttaching(true)} />
        </Stack>
      </Labelled>
      <AttachMenu
        open={attaching}
        heldCount={files.length}
        onClose={() => setAttaching(false)}
        onAttach={attach}
      />
    </FormPage>
  );
}
