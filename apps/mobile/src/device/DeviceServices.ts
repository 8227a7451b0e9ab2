import type { DeviceToken, PushData } from '@escape-room/contract';
import type { ComponentType } from 'react';

/** `denied` means that only the system settings can grant the permission. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface Permission {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

type Unsubscribe = () => void;

/** Holds one secret: the serialized session. */
export interface SecureStorage {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
}

export interface CacheStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface NetworkState {
  /** Calls listener with the current state and after each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface DeviceLocale {
  getLanguageTag(): string;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface DeviceLocation {
  /** Requests the permission if needed. Resolves to null if it is denied or there is no fix. */
  getCurrentCoordinates(): Promise<Coordinates | null>;
}

export interface PushReceiver extends Permission {
  /** Registers with FCM or APNs, and calls listener with the token and after each rotation. */
  subscribeToToken(listener: (deviceToken: DeviceToken) => void): Unsubscribe;
  subscribeToForegroundPush(listener: () => void): Unsubscribe;
  subscribeToOpenedPush(listener: (pushData: PushData) => void): Unsubscribe;
  /** Resolves to the push whose tap launched the app. */
  getInitialPush(): Promise<PushData | null>;
}

export interface ScannerViewProps {
  /** While false, the preview stays visible and nothing is decoded. */
  isActive: boolean;
  /** Called for every examined frame: with the QR payload, or with null if it has none. */
  onFrameDecoded: (payload: string | null) => void;
  onError: (error: Error) => void;
}

export interface QrScanner extends Permission {
  /** Fills its parent. */
  ScannerView: ComponentType<ScannerViewProps>;
  /** Opens a file picker; browsers only. Resolves to null if the user cancels. */
  scanImageFile?: () => Promise<{ payload: string | null } | null>;
}

export type PhotoSource = 'camera' | 'library';

/** Stored photos survive a restart until they are deleted. */
export interface PhotoStore {
  /** Stores an upright JPEG within maxSidePx. Resolves to its key, or to null if cancelled. */
  capturePhoto(source: PhotoSource, maxSidePx: number): Promise<string | null>;
  /** Sends the JPEG by PUT and resolves to the HTTP status. Rejects on a network failure. */
  uploadPhoto(photoKey: string, uploadUrl: string): Promise<number>;
  deletePhoto(photoKey: string): Promise<void>;
  deleteAllPhotos(): Promise<void>;
}

export interface CachedFile {
  fileName: string;
  /** A file URI on phones and an object URL in browsers. */
  uri: string;
}

/** Persistent storage for downloads, such as ticket PDFs. */
export interface FileCache {
  findFile(fileName: string): Promise<CachedFile | null>;
  /** Replaces the file atomically. Rejects, and keeps the previous file, unless the status is 200. */
  downloadFile(url: string, fileName: string): Promise<CachedFile>;
  listFileNames(): Promise<string[]>;
  deleteFile(fileName: string): Promise<void>;
}

export interface PdfViewerProps {
  file: CachedFile;
  accessibilityLabel: string;
  onError: (error: Error) => void;
}

/** A browser without the Web Share API copies text and downloads files. */
export type ShareResult = 'shared' | 'copied' | 'downloaded' | 'cancelled';

export interface ShareSheet {
  shareText(text: string): Promise<ShareResult>;
  /** The receiving app can ignore message, and a download omits it. */
  shareFile(file: CachedFile, mimeType: string, message?: string): Promise<ShareResult>;
}

export interface LinkOpener {
  /** Call it synchronously from a press handler: Safari blocks a window that opens later. */
  openUrl(url: string): Promise<void>;
  /** For a file type that browsers pass to another app. Can be called after a request. */
  openFileUrl(url: string): Promise<void>;
  openMap(coordinates: Coordinates, label: string): Promise<void>;
  /** Absent in browsers, where a page cannot open the site settings. */
  openSettings?: () => Promise<void>;
}

export interface CheckoutViewProps {
  paymentId: string;
  amountCents: number;
  checkoutUrl: string;
  /** Called when the payer leaves the checkout. Only the server knows the result. */
  onClose: () => void;
}

export interface CheckoutLauncher {
  /**
   * Opens the provider's checkout when it mounts: in an in-app browser tab on phones, and by
   * navigating away in browsers, where the provider returns to the payment's route.
   */
  CheckoutView: ComponentType<CheckoutViewProps>;
}

export interface GoogleButtonProps {
  isDisabled: boolean;
  onIdToken: (idToken: string) => void;
  onError: (error: Error) => void;
}

export interface GoogleIdentity {
  GoogleButton: ComponentType<GoogleButtonProps>;
}

export interface DeviceServices {
  secureStorage: SecureStorage;
  cacheStorage: CacheStorage;
  networkState: NetworkState;
  locale: DeviceLocale;
  location: DeviceLocation;
  /** Null in browsers and in builds without push configuration. */
  push: PushReceiver | null;
  qrScanner: QrScanner;
  photoStore: PhotoStore;
  fileCache: FileCache;
  PdfViewer: ComponentType<PdfViewerProps>;
  /** Downloads PdfViewer's code for offline use if fileCache holds a PDF; browsers only. */
  preloadPdfViewer?: () => Promise<void>;
  shareSheet: ShareSheet;
  linkOpener: LinkOpener;
  checkoutLauncher: CheckoutLauncher;
  /** Null if Google sign-in is not configured. */
  googleIdentity: GoogleIdentity | null;
  /** Loads the app's code again, at the current screen; browsers only. */
  reloadApp?: () => void;
}
