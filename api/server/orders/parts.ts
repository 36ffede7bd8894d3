import type { Cart } from '../cart';
import type { Companies } from '../companies';
import type { Delivery } from '../delivery';
import type { Documents } from '../documents';
import type { Fitment } from '../fitment';
import type { Notifications } from '../notifications';
import type { Plates } from '../plates';
import type { Platform } from '../platform/platform';
import type { Points } from '../points';

export interface Below {
  cart: Cart;
  companies: Companies;
  delivery: Delivery;
  documents: Documents;
  fitment: Fitment;
  notifications: Notifications;
  plates: Plates;
  points: Points;
}

export type Parts = Platform & Below;
