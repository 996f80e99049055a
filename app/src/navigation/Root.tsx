import type { ReactNode } from 'react';
import { WelcomeScreen } from '../screens/sign-in/WelcomeScreen';
import { useAppSelector } from '../store';
import { deferred, prefetchDeferred } from './deferred';
import { Frame } from './Frame';
import { SignedInApp } from './SignedInApp';

const CodeStep = deferred('CodeStep');

/** Signing in stands outside the navigator, so a link that opened the app is still there to follow afterwards. */
export function Root(): ReactNode {
  const user = useAppSelector((state) => state.session.user);
  return user?.name ? (
    <Frame>
      <SignedInApp key={`${user.id} ${user.role}`} role={user.role} />
    </Frame>
  ) : (
    <Frame fullBleed>
      <WelcomeScreen CodeStep={CodeStep} prefetchCodeStep={prefetchDeferred} />
    </Frame>
  );
}
