import * as Device from 'expo-device';

/** iOS cannot be asked, so it goes by the model. An iPad that is newer than this list may try. */
const WIFI_ONLY_IPAD =
  /^iPad(6,(3|7|11)|7,(1|3|5|11)|8,(1|2|5|6|9|11)|11,[136]|12,1|13,(1|4|5|8|9|16|18)|14,(1|3|5|8|10)|15,[357]|16,(1|3|5|8|10)|17,[13]|19,1)$/;

export async function hasGpsReceiver(): Promise<boolean> {
  return Device.deviceType !== Device.DeviceType.DESKTOP && !WIFI_ONLY_IPAD.test(Device.modelId ?? '');
}
