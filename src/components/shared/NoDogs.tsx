import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

export function NoDogs({ children }: { children?: ReactNode }) {
  const navigation = useNavigation();
  return (
    <Notice
      icon="paw"
      title="Add your first dog."
      message="A name is enough to start. The rest can wait."
    >
      <Button label="Add Dog" icon="add" onPress={() => navigation.navigate('AddDog')} />
      {children}
    </Notice>
  );
}
