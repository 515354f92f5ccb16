import type { ReactElement } from 'react';
import { SvgXml } from 'react-native-svg';

import { ROUND_LOGO_SVG } from '../theme/logo';

export function Logo({ size }: { size: number }): ReactElement {
  return <SvgXml xml={ROUND_LOGO_SVG} width={size} height={size} />;
}
