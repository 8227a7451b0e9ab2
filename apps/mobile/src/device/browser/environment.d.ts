/// <reference types="google.accounts" />
