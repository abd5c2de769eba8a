export interface LeavingPort {
  /** Has a browser ask before it reloads or closes the tab. Gives the function that ends this. */
  askFirst(): () => void;
}
