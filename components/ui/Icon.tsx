import type { ReactNode } from 'react';
import back from 'lucide-react-native/icons/arrow-left';
import forward from 'lucide-react-native/icons/chevron-right';
import close from 'lucide-react-native/icons/x';
import check from 'lucide-react-native/icons/check';
import plus from 'lucide-react-native/icons/plus';
import minus from 'lucide-react-native/icons/minus';
import search from 'lucide-react-native/icons/search';
import send from 'lucide-react-native/icons/send-horizontal';
import home from 'lucide-react-native/icons/house';
import catalog from 'lucide-react-native/icons/layout-grid';
import cart from 'lucide-react-native/icons/shopping-cart';
import chat from 'lucide-react-native/icons/message-square';
import profile from 'lucide-react-native/icons/user';
import camera from 'lucide-react-native/icons/camera';
import barcode from 'lucide-react-native/icons/scan-barcode';
import gallery from 'lucide-react-native/icons/image';
import torch from 'lucide-react-native/icons/flashlight';
import fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import heart from 'lucide-react-native/icons/heart';
import star from 'lucide-react-native/icons/star';
import trash from 'lucide-react-native/icons/trash';
import edit from 'lucide-react-native/icons/pencil';
import filters from 'lucide-react-native/icons/sliders-horizontal';
import ruler from 'lucide-react-native/icons/ruler';
import wrench from 'lucide-react-native/icons/wrench';
import document from 'lucide-react-native/icons/file-text';
import share from 'lucide-react-native/icons/share-2';
import truck from 'lucide-react-native/icons/truck';
import box from 'lucide-react-native/icons/package';
import company from 'lucide-react-native/icons/building';
import points from 'lucide-react-native/icons/coins';
import bell from 'lucide-react-native/icons/bell';
import mail from 'lucide-react-native/icons/mail';
import phone from 'lucide-react-native/icons/phone';
import signOut from 'lucide-react-native/icons/log-out';
import retry from 'lucide-react-native/icons/refresh-cw';
import offline from 'lucide-react-native/icons/wifi-off';
import info from 'lucide-react-native/icons/info';
import success from 'lucide-react-native/icons/circle-check';
import warning from 'lucide-react-native/icons/triangle-alert';
import danger from 'lucide-react-native/icons/circle-x';
import clock from 'lucide-react-native/icons/clock';
import list from 'lucide-react-native/icons/list';
import { size, useColors, type ColorName } from './theme';

// Imported one by one: the package's index would bring every icon into the bundle.
const ICONS = {
  back,
  forward,
  close,
  check,
  plus,
  minus,
  search,
  send,
  home,
  catalog,
  cart,
  chat,
  profile,
  camera,
  barcode,
  gallery,
  torch,
  fingerprint,
  heart,
  star,
  trash,
  edit,
  filters,
  ruler,
  wrench,
  document,
  share,
  truck,
  box,
  company,
  points,
  bell,
  mail,
  phone,
  signOut,
  retry,
  offline,
  info,
  success,
  warning,
  danger,
  clock,
  list,
};
export type IconName = keyof typeof ICONS;

interface Props {
  name: IconName;
  color?: ColorName;
  small?: boolean;
  filled?: boolean;
}

export function Icon({ name, color = 'text', small, filled }: Props): ReactNode {
  const ink = useColors()[color];
  const Glyph = ICONS[name];
  return (
    <Glyph
      aria-hidden
      color={ink}
      fill={filled ? ink : 'none'}
      size={small ? size.smallIcon : size.icon}
      style={{ flexShrink: 0 }}
    />
  );
}
