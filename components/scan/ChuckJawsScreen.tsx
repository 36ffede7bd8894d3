import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useChuckParam } from '@/components/catalog/params';
import { ChuckJaws } from './ChuckJaws';

export default function ChuckJawsScreen(): ReactNode {
  const chuck = useChuckParam();
  return chuck ? <ChuckJaws chuck={chuck} /> : <Redirect href="/chuck/pick" />;
}
