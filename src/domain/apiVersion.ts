/** The MSP API versions with known layouts, oldest first: 12.8 is Rotorflight 2.2, 12.9 is 2.3. */
export const API_VERSIONS = ['12.8', '12.9', '12.10'] as const;

export type ApiVersion = (typeof API_VERSIONS)[number];

export function isApiVersionAtLeast(apiVersion: ApiVersion, minimumVersion: ApiVersion): boolean {
  return API_VERSIONS.indexOf(apiVersion) >= API_VERSIONS.indexOf(minimumVersion);
}

/** Returns the newest known version that is not newer than the reported one, if there is one. */
export function resolveApiVersion(major: number, minor: number): ApiVersion | undefined {
  return API_VERSIONS.filter((apiVersion) => {
    const [knownMajor = 0, knownMinor = 0] = apiVersion.split('.').map(Number);
    return major > knownMajor || (major === knownMajor && minor >= knownMinor);
  }).at(-1);
}
