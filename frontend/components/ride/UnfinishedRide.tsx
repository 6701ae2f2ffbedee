import { router, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { leaveRide } from '@/services/ride/activeRide';
import { recoverRide } from '@/services/ride/recoverRide';
import { useRide } from '@/stores/ride';
import { useSession } from '@/stores/session';
import RecoveryDialog from './RecoveryDialog';
import ReturnBar from './ReturnBar';

/** Away from the Ride screen: offers back a ride that was interrupted, and leads back to any ride. */
export default function UnfinishedRide() {
  const riderId = useSession(({ user }) => user?.id);
  const isLive = useRide(({ status }) => status === 'live');
  const isRecovered = useRide(({ view }) => view?.pauseCause === 'crash');
  const [wasOffered, setWasOffered] = useState(false);
  const pathname = usePathname();

  useEffect(() => {
    if (!riderId) return;
    const signedOut = new AbortController();
    void recoverRide(signedOut.signal);
    return () => {
      signedOut.abort();
      // The journal stays, so the ride is offered back at this rider's next sign-in.
      void leaveRide();
    };
  }, [riderId]);

  const isOnRide = pathname === '/ride';
  // The Ride screen makes the same offer itself.
  if (isLive && isOnRide && !wasOffered) setWasOffered(true);
  if (!isLive && wasOffered) setWasOffered(false);
  if (!isLive || isOnRide) return null;

  // Devices is the one screen that opens on top of the ride.
  const openRide = () => (pathname === '/devices' ? router.dismissTo : router.push)('/ride');
  return (
    <>
      <ReturnBar onPress={openRide} />
      {isRecovered && !wasOffered && (
        <RecoveryDialog onResume={openRide} onClose={() => setWasOffered(true)} />
      )}
    </>
  );
}
