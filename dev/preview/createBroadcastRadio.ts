import { createFakeRadio, type Advertisement, type FakeRadio } from '../fakes/createFakeRadio';

type RadioMessage =
  | { type: 'scan' }
  | { type: 'advertisement'; deviceId: string; advertisement: Advertisement | null }
  | { type: 'write'; deviceId: string; centralId: string; fragment: Uint8Array };

/** Returns a radio on which the phones of the browser's other preview tabs appear. */
export function createBroadcastRadio(ownDeviceId: string): FakeRadio {
  const radio = createFakeRadio();
  const channel = new BroadcastChannel('qafila-radio');
  const postMessage = (message: RadioMessage): void => channel.postMessage(message);
  let ownAdvertisement: Advertisement | null = null;

  function postAdvertisement(advertisement: Advertisement | null): void {
    ownAdvertisement = advertisement;
    postMessage({ type: 'advertisement', deviceId: ownDeviceId, advertisement });
  }

  function setRemotePeripheral(deviceId: string, advertisement: Advertisement | null): void {
    const receiveFragment = (centralId: string, fragment: Uint8Array): void =>
      postMessage({ type: 'write', deviceId, centralId, fragment });
    radio.setPeripheral(deviceId, advertisement && { advertisement, receiveFragment });
  }

  channel.addEventListener('message', ({ data: message }: MessageEvent<RadioMessage>) => {
    if (message.type === 'scan') {
      postAdvertisement(ownAdvertisement);
    } else if (message.type === 'advertisement' && message.deviceId !== ownDeviceId) {
      setRemotePeripheral(message.deviceId, message.advertisement);
    } else if (message.type === 'write' && message.deviceId === ownDeviceId) {
      radio.peripherals.getValue().get(ownDeviceId)?.receiveFragment(message.centralId, message.fragment);
    }
  });
  radio.peripherals.subscribe(() => {
    const advertisement = radio.peripherals.getValue().get(ownDeviceId)?.advertisement ?? null;
    if (advertisement !== ownAdvertisement) postAdvertisement(advertisement);
  });
  window.addEventListener('pagehide', () => postAdvertisement(null));
  postMessage({ type: 'scan' });

  return radio;
}
