/** A phone hands its launch link to each new navigator, so there is nothing to keep. */
export function keepLinkForSignIn(): void {}
