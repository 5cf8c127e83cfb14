import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { memo } from 'react';
import { sizes, useTheme } from './theme';

/** A decorative icon. The text or control beside it carries the meaning for screen readers. */
export const Icon = memo(function Icon({ name, size = 'medium', color = 'primary' }) {
  const { colors } = useTheme();
  return <MaterialIcons aria-hidden name={name} size={sizes.icon[size]} color={colors[color]} />;
});
