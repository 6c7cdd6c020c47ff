import { X509Certificate } from 'node:crypto';
import { compactVerify, decodeProtectedHeader } from 'jose';
import { z } from 'zod';

/** The SHA-256 of Apple Root CA - G3, which expires in April 2039. */
export const appleRootFingerprint =
  '63343ABFB89A6A03EBB57E9B3F5FA7BE7C4F5C756F3017B3A8C488C3653E9179';

// Apple's root also stands behind developers' certificates. Only the App Store's carry these
// extensions: 1.2.840.113635.100.6.2.1 and 1.2.840.113635.100.6.11.1, here in DER.
const intermediateMark = Buffer.from('060a2a864886f76364060201', 'hex');
const leafMark = Buffer.from('060a2a864886f76364060b01', 'hex');

const certificate = z.base64().transform((der) => new X509Certificate(Buffer.from(der, 'base64')));
const header = z.object({ x5c: z.tuple([certificate, certificate, certificate]) });
const dated = z.looseObject({ signedDate: z.number() });

function isIssuedBy(subject: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && subject.checkIssued(issuer) && subject.verify(issuer.publicKey);
}

function isValidAt({ validFrom, validTo }: X509Certificate, instant: number): boolean {
  return Date.parse(validFrom) <= instant && instant <= Date.parse(validTo);
}

/** The payload of a JWS. Rejects unless the App Store signed it. */
export async function readSignedByApple(jws: string, rootFingerprint: string): Promise<unknown> {
  const chain = header.parse(decodeProtectedHeader(jws)).x5c;
  const [leaf, intermediate, root] = chain;
  const isAppStoreChain =
    root.fingerprint256.replaceAll(':', '') === rootFingerprint &&
    isIssuedBy(intermediate, root) &&
    isIssuedBy(leaf, intermediate) &&
    intermediate.raw.includes(intermediateMark) &&
    leaf.raw.includes(leafMark);
  if (!isAppStoreChain) throw new Error('The certificates are not the App Store’s.');

  const signed = await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });
  const payload = dated.parse(JSON.parse(Buffer.from(signed.payload).toString()));
  if (!chain.every((link) => isValidAt(link, payload.signedDate))) {
    throw new Error('A certificate was not valid at the time of signing.');
  }
  return payload;
}
