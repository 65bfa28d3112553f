import type { LatLon } from '@bike/core/geo/distance';

const ZONES_BY_AREA = {
  Europe: 'London|Dublin|Isle_of_Man|Jersey|Guernsey|Malta',
  Asia: 'Tokyo|Kolkata|Calcutta|Colombo|Karachi|Dhaka|Kathmandu|Thimphu|Bangkok|Kuala_Lumpur|Kuching|Singapore|Brunei|Jakarta|Pontianak|Makassar|Jayapura|Dili|Hong_Kong|Macau|Nicosia|Famagusta',
  Africa:
    'Johannesburg|Windhoek|Gaborone|Maseru|Mbabane|Harare|Lusaka|Blantyre|Maputo|Dar_es_Salaam|Nairobi|Kampala',
  America:
    'Jamaica|Nassau|Barbados|Port_of_Spain|Guyana|Paramaribo|Antigua|Anguilla|Dominica|Grenada|St_Lucia|St_Kitts|St_Vincent|St_Thomas|Tortola|Cayman|Montserrat|Grand_Turk',
  Atlantic: 'Bermuda|Stanley|St_Helena',
  Indian: 'Mauritius|Mahe|Maldives|Christmas|Cocos',
  Pacific:
    'Auckland|Chatham|Fiji|Port_Moresby|Bougainville|Guadalcanal|Apia|Tongatapu|Rarotonga|Niue|Norfolk|Nauru|Tarawa|Kiritimati|Funafuti|Fakaofo',
  Australia: '.*',
};

const LEFT = new RegExp(
  `^(${Object.entries(ZONES_BY_AREA)
    .map(([area, zones]) => `${area}/(${zones})`)
    .join('|')})$`,
);

/** By IANA time zone, since the app knows that of any place offline. */
export function drivesOnLeftIn(timeZone: string): boolean {
  return LEFT.test(timeZone);
}

/** Northern Vietnam shares Thailand's zone but keeps right. Laos lies between the two. */
export function trafficZoneOf(timeZone: string, { lat, lon }: LatLon): string {
  return timeZone === 'Asia/Bangkok' && lon > (lat > 18.5 ? 102 : 105.65) ? 'Asia/Ho_Chi_Minh' : timeZone;
}
