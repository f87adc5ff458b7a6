import { useState } from 'react';
import { View } from 'react-native';
import { DogAvatar } from '@/components/shared/dogs/DogAvatar';
import { useJournal } from '@/components/shared/journal/JournalProvider';
import { Block } from '@/components/ui/Block';
import { Button } from '@/components/ui/Button';
import { Phrase, Row } from '@/components/ui/Row';
import { useTask } from '@/components/ui/tasks';
import { Hint, Icon, layout, Text } from '@/components/ui/themed';
import { toast } from '@/components/ui/Toast';
import { saveDog } from '@/services/journal/household';
import { dotted, linesOf, tidy } from '@/utils/basics/text';
import { breedName, describeAge, describeArchive, describeSex } from '@/utils/model/dogText';
import type { Dog } from '@/utils/model/records';

/** However long they are, they leave room for the sections until they are opened. */
function Notes({ dog: { allergies, contacts } }: { dog: Dog }) {
  const [isOpen, setOpen] = useState(false);
  const note = (label: string, text: string | null, lines: number) =>
    text && (
      <Phrase color="text" selectable={isOpen} numberOfLines={isOpen ? undefined : lines}>
        <Text type="label">{label}: </Text>
        {isOpen ? text : tidy(text)}
      </Phrase>
    );
  return (
    <Row
      leading={null}
      trailing={<Icon name={isOpen ? 'minus' : 'down'} />}
      spokenLabel={linesOf(
        allergies && `Allergies and conditions: ${allergies}`,
        contacts && `Contacts and ID: ${contacts}`,
      )}
      onPress={() => setOpen(!isOpen)}
    >
      {note('Allergies and conditions', allergies, 3)}
      {note('Contacts and ID', contacts, 1)}
    </Row>
  );
}

function ArchiveNotice({ dog }: { dog: Dog }) {
  const task = useTask();
  const bringBack = () =>
    task.run(async () => {
      await saveDog({ ...dog, archivedOn: null });
      toast(`${dog.name} is back on Home`);
    });
  return (
    <Block>
      <Text type="strong">{describeArchive(dog)}</Text>
      <Button label="Bring back" busy={task.busy} onPress={bringBack} />
    </Block>
  );
}

/** Who the dog is, at the top of Dog Detail. */
export function DogProfile({ dog }: { dog: Dog }) {
  const { today } = useJournal();
  const sexAndAge = dotted(describeSex(dog), describeAge(dog, today));
  return (
    <>
      <View style={layout.row}>
        <DogAvatar dog={dog} size={80} />
        <View style={layout.fill}>
          <Text type="title">{dog.name}</Text>
          <Hint>{breedName(dog)}</Hint>
          {sexAndAge !== '' && <Hint>{sexAndAge}</Hint>}
          {dog.microchip && <Hint selectable>Microchip {dog.microchip}</Hint>}
        </View>
      </View>
      {dog.archivedOn && <ArchiveNotice dog={dog} />}
      {(dog.allergies || dog.contacts) && <Notes dog={dog} />}
    </>
  );
}
