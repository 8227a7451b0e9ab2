/// <reference types="google.accounts" />
/// <reference types="vite/client" />
