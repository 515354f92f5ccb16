import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface SheetOverlayProps {
  /** A `Sheet`, or nothing while it is closed. */
  sheet: ReactNode;
  children: ReactNode;
}

/**
 * Draws a sheet over a screen without a native modal, for a screen that can navigate to a sheet
 * route while its own sheet is open: iOS cannot present one modal while it dismisses another.
 */
export function SheetOverlay({ sheet, children }: SheetOverlayProps): ReactElement {
  return (
    <View className="flex-1">
      {/* Flattening would move the native children, such as a camera, when aria-hidden changes. */}
      <View collapsable={false} aria-hidden={Boolean(sheet)} className="flex-1">
        {children}
      </View>
      {sheet && <View className="absolute inset-0">{sheet}</View>}
    </View>
  );
}
