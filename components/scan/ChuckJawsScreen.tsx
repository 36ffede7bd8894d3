import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { chuckRef } from '@/api/contract/chucks';
import { chuckKey } from '@/utils/fit/chuck';
import { ChuckJaws } from './ChuckJaws';

export default function ChuckJawsScreen(): ReactNode {
  const { data: chuck } = chuckRef.safeParse(useLocalSearchParams());
  return chuck && chuckKey(chuck) ? <ChuckJaws chuck={chuck} /> : <Redirect href="/chuck/pick" />;
}
