import { useState, type ReactElement, type ReactNode } from 'react';
import { createRequiredContext } from '../../createRequiredContext';

interface AuthFlow {
  /** The invite that opens after sign-up or sign-in. */
  inviteToken: string | null;
  /** Carried between the forms here, since a route param would put it in the browser's history. */
  typedEmail: string;
  setTypedEmail: (email: string) => void;
}

const [AuthFlowContext, useAuthFlow] = createRequiredContext<AuthFlow>('AuthFlowContext');

export { useAuthFlow };

export function AuthFlowProvider({
  inviteToken,
  children,
}: {
  inviteToken: string | null;
  children: ReactNode;
}): ReactElement {
  const [typedEmail, setTypedEmail] = useState('');
  return (
    <AuthFlowContext value={{ inviteToken, typedEmail, setTypedEmail }}>{children}</AuthFlowContext>
  );
}
