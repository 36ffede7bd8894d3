import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

/** The office is on the website only, and none of it is in a phone's bundle. */
export default function OfficeFrame(): ReactNode {
  return <Redirect href="/" />;
}
