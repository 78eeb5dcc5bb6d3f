// The email and password fields, set up for password managers.
import { TextField } from '../ui/Field';

/** @typedef {Omit<Parameters<typeof TextField>[0], 'label'>} Props */

/** @param {Props} props */
export const EmailField = (props) => (
  <TextField
    label="Email"
    inputMode="email"
    autoComplete="username"
    autoCapitalize="none"
    autoCorrect={false}
    {...props}
  />
);

/** @param {Props & { label?: string, isNew?: boolean }} props */
export const PasswordField = ({ label = 'Password', isNew, ...props }) => (
  <TextField
    label={label}
    secureTextEntry
    autoComplete={isNew ? 'new-password' : 'current-password'}
    autoCapitalize="none"
    autoCorrect={false}
    {...props}
  />
);
