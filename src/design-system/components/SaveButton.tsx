import type { ReactElement } from 'react';
import { Button, type ButtonProps } from './Button';

interface SaveButtonProps extends Omit<ButtonProps, 'label' | 'icon' | 'variant'> {
  label?: string;
}

/** Submits a sheet or form. The small size omits the icon, because it shares a row with a title. */
export function SaveButton({ label = 'Save', ...buttonProps }: SaveButtonProps): ReactElement {
  const icon = buttonProps.size === 'small' ? undefined : 'confirm';
  return <Button label={label} icon={icon} {...buttonProps} />;
}
