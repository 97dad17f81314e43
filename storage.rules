rules_version = '2';

service firebase.storage {
  match /b/{bucket}/o {
    // The model picker works signed out. Only the server writes, and the Admin SDK is not bound by these rules.
    match /models/{picture} {
      allow get: if true;
    }
  }
}
