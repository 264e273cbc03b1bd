rules_version = '2';

// An owner reads its own documents. No client writes anything: records, entitlements, purchases and roles
// are written only by the functions, whose Admin SDK is not subject to these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    match /users/{uid} {
      allow get: if isOwner(uid);

      match /records/{documentId} {
        allow read: if isOwner(uid);
      }
    }

    match /entitlements/{uid} {
      allow get: if isOwner(uid);
    }
  }
}
