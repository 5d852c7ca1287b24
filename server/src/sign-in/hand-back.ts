import * as field from '@dutylane/domain/api/fields';
import * as yup from 'yup';

/** How the sign-in page returns to the app (RFC 8252, with PKCE). Every form carries it along. */
export interface HandBack {
  redirect_uri: string;
  code_challenge: string;
  state: string;
}

export function handBackSchema(allowedRedirects: string[]): yup.Schema<HandBack> {
  return yup.object({
    redirect_uri: field
      .exactText('redirect_uri', 500)
      .required()
      .oneOf(allowedRedirects, 'redirect_uri is not the address of the Dutylane app.'),
    code_challenge: field
      .exactText('code_challenge', 43)
      .required()
      .matches(/^[\w-]{43}$/, 'code_challenge must be an S256 challenge.'),
    state: field.exactText('state', 500).required(),
  });
}

export function handBackUrl({ redirect_uri, state }: HandBack, code: string): string {
  return `${redirect_uri}?${new URLSearchParams({ code, state }).toString()}`;
}
