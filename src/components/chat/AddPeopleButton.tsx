// ─── Component: picks colleagues to add to a team ────────────────────────────

import { useState, type ReactNode } from 'react';

import type { Extension } from '#domain/model/extension';
import { countText } from '../../utils/countText';
import { DirectoryPicker } from '../directory/DirectorySheet';
import { Button } from '../ui/Button';
import { Gutters } from '../ui/Gutters';
import { Sheet } from '../ui/Sheet';

export interface Colleague {
  userId: string;
  name: string;
}

interface AddPeopleButtonProps {
  memberIds: string[];
  busy?: boolean;
  onAdd(people: Colleague[]): void;
}

export function AddPeopleButton({ memberIds, busy, onAdd }: AddPeopleButtonProps): ReactNode {
  const [open, setOpen] = useState(false);
  const [ticked, setTicked] = useState<Colleague[]>([]);

  function show(): void {
    setTicked([]);
    setOpen(true);
  }

  function toggle({ userId, name }: Extension): void {
    const others = ticked.filter((person) => person.userId !== userId);
    setTicked(userId && others.length === ticked.length ? [...ticked, { userId, name }] : others);
  }

  function add(): void {
    setOpen(false);
    onAdd(ticked);
  }

  return (
    <>
      <Button
        look="glass"
        icon="person-add-outline"
        label="Add people"
        busy={busy}
        onPress={show}
      />
      <Sheet tall open={open} title="Add people" onClose={() => setOpen(false)}>
        <DirectoryPicker
          onPick={toggle}
          isTicked={({ userId }) => ticked.some((person) => person.userId === userId)}
          isOffered={({ userId }) => userId !== null && !memberIds.includes(userId)}
        />
        <Gutters below>
          <Button
            label={
              ticked.length > 0 ? `Add ${countText(ticked.length, 'person', 'people')}` : 'Add'
            }
            disabled={ticked.length === 0}
            onPress={add}
          />
        </Gutters>
      </Sheet>
    </>
  );
}
