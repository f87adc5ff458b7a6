import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { onChange } from '@/services/changes';

const NONE: never[] = [];

/** The rows that one tap has answered, which stay put until the screen is left or the app put away. */
export function useAnswered<T>() {
  const navigation = useNavigation();
  const [answered, setAnswered] = useState<T[]>(NONE);
  useEffect(() => navigation.addListener('blur', () => setAnswered(NONE)), [navigation]);
  useEffect(() => onChange(['clock'], () => setAnswered(NONE)), []);
  return [answered, setAnswered] as const;
}
