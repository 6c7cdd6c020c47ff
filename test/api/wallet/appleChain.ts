import { randomUUID } from 'node:crypto';
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
  type X509Certificate,
} from '@peculiar/x509';
import { CompactSign } from 'jose';

interface Link {
  certificate: X509Certificate;
  privateKey: CryptoKey;
}

interface Terms {
  isAuthority?: boolean;
  mark?: string;
  notAfter?: Date;
}

export const asIntermediate = { isAuthority: true, mark: '1.2.840.113635.100.6.2.1' };
export const asLeaf = { mark: '1.2.840.113635.100.6.11.1' };

const algorithm = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const derNull = new Uint8Array([5, 0]);

/** Without an issuer, it signs itself. */
export async function issue(terms: Terms, issuer?: Link): Promise<Link> {
  const { isAuthority = false, mark, notAfter = new Date('2025-01-01') } = terms;
  const { publicKey, privateKey } = await crypto.subtle.generateKey(algorithm, false, [
    'sign',
    'verify',
  ]);
  const subject = `CN=${randomUUID()}`;
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date('2020-01-01'),
    notAfter,
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: algorithm,
    extensions: [
      new BasicConstraintsExtension(isAuthority),
      ...(mark ? [new Extension(mark, false, derNull)] : []),
    ],
  });
  return { certificate, privateKey };
}

/** Leaf first, as in a JWS header. */
export async function chainUnder(root: Link, middle: Terms = asIntermediate, end: Terms = asLeaf) {
  const intermediate = await issue(middle, root);
  return [await issue(end, intermediate), intermediate, root];
}

/** Dated while the certificates held. They have all expired since, which must not matter. */
export function signWith(chain: Link[], payload: object): Promise<string> {
  const dated = { signedDate: Date.parse('2024-01-01'), ...payload };
  return new CompactSign(Buffer.from(JSON.stringify(dated)))
    .setProtectedHeader({
      alg: 'ES256',
      x5c: chain.map((link) => link.certificate.toString('base64')),
    })
    .sign(chain[0].privateKey);
}
