/** The addresses of the local stack. Node scripts, the dev functions and the dev apps share them. */
export const DEV_PROJECT_ID = 'demo-hotpass';
export const LOOPBACK_HOST = '127.0.0.1';
/** The distance between the port offsets of two stacks in one checkout. */
export const PORT_OFFSET_STEP = 20;

/** `offset` moves every port, so that several stacks can run at once. */
export function getPorts(offset: number) {
  return {
    phoneMetro: 8081 + offset,
    previewMetro: 8082 + offset,
    auth: 8083 + offset,
    firestore: 8084 + offset,
    functions: 8085 + offset,
    smtp: 8086 + offset,
    firestoreWebSocket: 8087 + offset,
    hub: 8088 + offset,
    logging: 8089 + offset,
    eventarc: 8090 + offset,
    tasks: 8091 + offset,
    inspector: 8092 + offset,
  };
}

export type Ports = ReturnType<typeof getPorts>;

/** The `EXPO_PUBLIC_` prefix lets Metro inline the value into the dev apps. */
export function getPortOffset(): number {
  return Number(process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0);
}

/** Points the Admin SDK, in this process and its children, at the emulators. */
export function setEmulatorEnvironment(): void {
  const ports = getPorts(getPortOffset());
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.auth}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
}
