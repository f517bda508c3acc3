import { randomUUID } from "node:crypto";
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
} from "@peculiar/x509";
import dayjs from "dayjs";
import { SignJWT, type JWTPayload } from "jose";

const algorithm = { name: "ECDSA", namedCurve: "P-256", hash: "SHA-256" };
const marker = (oid: string) =>
  new Extension(oid, false, new Uint8Array([5, 0]));
const authority = new BasicConstraintsExtension(true);

interface Issuer {
  subject: string;
  privateKey: CryptoKey;
}

async function issue(extensions: Extension[], issuer?: Issuer) {
  const { publicKey, privateKey } = await crypto.subtle.generateKey(
    algorithm,
    false,
    ["sign", "verify"],
  );
  const subject = `CN=${randomUUID()}`;
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    notBefore: dayjs().subtract(1, "year").toDate(),
    notAfter: dayjs().add(1, "year").toDate(),
    signingAlgorithm: algorithm,
    signingKey: issuer?.privateKey ?? privateKey,
    publicKey,
    extensions,
  });
  return { subject, privateKey, der: Buffer.from(certificate.rawData) };
}

/** A fresh certificate chain of the shape that the App Store signs with. */
export async function createAppleSigner() {
  const root = await issue([authority]);
  const intermediate = await issue(
    [authority, marker("1.2.840.113635.100.6.2.1")],
    root,
  );
  const leaf = await issue([marker("1.2.840.113635.100.6.11.1")], intermediate);
  const x5c = [leaf, intermediate, root].map(({ der }) =>
    der.toString("base64"),
  );
  return {
    rootCertificate: root.der,
    sign: (claims: JWTPayload) =>
      new SignJWT({ signedDate: Date.now(), ...claims })
        .setProtectedHeader({ alg: "ES256", x5c })
        .sign(leaf.privateKey),
  };
}
