export interface AuthorizationService {
  /**
   * Opens the sign-in page at `authorizationEndpoint`. Returns the OAuth token request parameters,
   * or null when the user closes the page.
   */
  requestAuthorization(authorizationEndpoint: string): Promise<Record<string, string> | null>;
}
