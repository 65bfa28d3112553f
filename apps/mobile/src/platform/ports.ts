import { systemClock } from '@bike/logbook/clock';
import type { Ports } from '@bike/logbook/logbook';
import { fileWords } from '@bike/messages/file-words';
import { randomUUID } from 'expo-crypto';
import { currentLocale } from '../state/language';
import { cloudPorts } from './cloud-ports';
import { openDatabase } from './database';
import { files } from './files';
import { healthPorts } from './health-ports';
import { http } from './http';
import { mapDisk } from './map-disk';
import { mapSources } from './map-sources';
import { mediaPorts } from './media-ports';
import { placeNamer } from './place-namer';
import { pocketPorts } from './pocket-ports';
import { recordingPorts } from './recording-ports';
import { deviceRegion } from './region';
import { zlib } from './zlib';

export async function openPorts(): Promise<Ports> {
  return {
    sql: await openDatabase('logbook.db'),
    files,
    zlib,
    placeNamer,
    clock: systemClock,
    locale: currentLocale,
    region: deviceRegion(),
    fileWords,
    newId: randomUUID,
    http,
    mapSources,
    mapDisk,
    ...cloudPorts,
    ...recordingPorts,
    ...pocketPorts,
    ...mediaPorts,
    ...healthPorts,
  };
}
