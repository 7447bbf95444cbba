rules_version = '2';

// Whatever no rule allows is closed. core/cloud describes each document.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(userId) {
      return request.auth.uid == userId;
    }

    // A deleted account's token stays valid for up to an hour.
    function isLivingUser(userId) {
      return isUser(userId)
        && !exists(/databases/$(database)/documents/removedAccounts/$(userId));
    }

    function isMemberOf(lineId) {
      return request.auth.uid in get(/databases/$(database)/documents/lines/$(lineId)).data.memberIds;
    }

    function storedPiece(pieceId) {
      return get(/databases/$(database)/documents/pieces/$(pieceId)).data;
    }

    function isSharedWithUser(piece) {
      return isSignedIn()
        && (piece.visibility == 'public' || isMemberOf(piece.lineId));
    }

    // The fields that this write adds, changes or removes.
    function written() {
      return request.resource.data.diff(resource == null ? {} : resource.data).affectedKeys();
    }

    function writesOnly(fields) {
      return request.resource.data.format == 1
        && written().hasOnly(fields.concat(['format']));
    }

    // Counts characters as the app does: size() would take an emoji for two.
    function isText(value, least, most) {
      return value.matches('(?s).{' + string(least) + ',' + string(most) + '}');
    }

    function isInt(value, least, most) {
      return value is int
        && value >= least
        && value <= most;
    }

    function isList(value, most) {
      return value is list
        && value.size() >= 1
        && value.size() <= most;
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9_-]{1,128}');
    }

    function isCount(value) {
      return isInt(value, 0, 10000000);
    }

    // Milliseconds since 1970, within the range of a JavaScript date.
    function isMoment(value) {
      return isInt(value, 0, 8640000000000000);
    }

    function drums() {
      return ['snare', 'tenors', 'bass'];
    }

    function states() {
      return [
        'AL', 'AK', 'AZ', 'AR', 'CA', 'CO', 'CT', 'DE', 'DC', 'FL', 'GA', 'HI', 'ID', 'IL', 'IN', 'IA', 'KS',
        'KY', 'LA', 'ME', 'MD', 'MA', 'MI', 'MN', 'MS', 'MO', 'MT', 'NE', 'NV', 'NH', 'NJ', 'NM', 'NY', 'NC',
        'ND', 'OH', 'OK', 'OR', 'PA', 'RI', 'SC', 'SD', 'TN', 'TX', 'UT', 'VT', 'VA', 'WA', 'WV', 'WI', 'WY'
      ];
    }

    match /users/{userId} {
      function isProfile(user) {
        return writesOnly(['displayName', 'primaryDrum', 'state', 'tempoStep', 'latencyMs'])
          && (!('displayName' in user) || isText(user.displayName, 1, 40))
          && (!('primaryDrum' in user) || user.primaryDrum in drums())
          && (!('tempoStep' in user) || isInt(user.tempoStep, 1, 20))
          && (user.get('state', null) == null || user.state in states())
          && (user.get('latencyMs', null) == null || isInt(user.latencyMs, -1000, 2000));
      }

      allow get: if isUser(userId);
      allow create, update: if isLivingUser(userId)
        && isProfile(request.resource.data);

      match /sentReps/{repId} {
        function isRep(rep) {
          return writesOnly([
              'pieceId', 'partId', 'drum', 'bassDrum', 'tempo', 'loopStart', 'loopEnd', 'wholePiece',
              'passes', 'lengthSeconds', 'notes', 'hits', 'early', 'late', 'missed', 'extra',
              'scorePct', 'measureScores', 'playedAt'
            ])
            && isId(rep.pieceId)
            && isText(rep.partId, 1, 128)
            && rep.drum in drums()
            && (rep.bassDrum == null || isInt(rep.bassDrum, 1, 10))
            && isInt(rep.tempo, 30, 240)
            && isInt(rep.loopStart, 1, 2000)
            && isInt(rep.loopEnd, 1, 2000)
            && rep.wholePiece is bool
            && isCount(rep.passes)
            && rep.lengthSeconds > 0
            && isCount(rep.notes)
            && isCount(rep.hits)
            && isCount(rep.early)
            && isCount(rep.late)
            && isCount(rep.missed)
            && isCount(rep.extra)
            && isInt(rep.scorePct, 0, 100)
            && isList(rep.measureScores, 2000)
            && isMoment(rep.playedAt);
        }

        allow create, update: if isUser(userId)
          && isRep(request.resource.data);
      }

      match /reps/{repId} {
        allow read: if isUser(userId);
      }

      match /challengeProgress/{weekStart} {
        allow read: if isUser(userId);
      }

      match /blocks/{blockedId} {
        allow read, delete: if isUser(userId);
        allow create, update: if isLivingUser(userId)
          && writesOnly(['displayName'])
          && isText(request.resource.data.displayName, 0, 40);
      }

      match /music/{pieceId}/chunks/{chunkId} {
        function isSharedChunkOf(piece) {
          return isSharedWithUser(piece)
            && piece.ownerId == userId
            && chunkId.matches(piece.revision + '_[0-9]+');
        }

        allow get: if isUser(userId) || isSharedChunkOf(storedPiece(pieceId));
        allow delete: if isUser(userId);
        allow create, update: if isLivingUser(userId)
          && writesOnly(['bytes'])
          && request.resource.data.bytes is bytes
          && request.resource.data.bytes.size() <= 100000;
      }
    }

    match /pieces/{pieceId} {
      function musicFields() {
        return [
          'revision', 'chunkCount', 'title', 'titleKey', 'defaultTempo', 'parts', 'drums',
          'measureCount', 'updatedAt'
        ];
      }

      function sharingFields() {
        return ['visibility', 'lineId', 'authorName'];
      }

      function changesOnly(fields) {
        return writesOnly(fields.concat(['changedAt']))
          && request.resource.data.changedAt == request.time;
      }

      function hasMusic(piece) {
        return isId(piece.revision)
          && isInt(piece.chunkCount, 1, 200)
          && isText(piece.title, 1, 80)
          && isText(piece.titleKey, 0, 320)
          && isInt(piece.defaultTempo, 30, 240)
          && isList(piece.parts, 24)
          && isList(piece.drums, 3)
          && piece.drums.hasOnly(drums())
          && isInt(piece.measureCount, 1, 2000)
          && isMoment(piece.updatedAt);
      }

      function isPrivate(piece) {
        return piece.visibility == 'private'
          && piece.lineId == null;
      }

      function isInOwnLine(piece) {
        return piece.visibility == 'line'
          && isMemberOf(piece.lineId);
      }

      function isPublic(piece) {
        return piece.visibility == 'public'
          && piece.lineId == null
          && !('takenDown' in piece);
      }

      function isNew(piece) {
        return changesOnly(musicFields().concat(sharingFields()).concat(['ownerId', 'sourcePieceId', 'deleted']))
          && isId(pieceId)
          && !pieceId.matches('book-.*')
          && hasMusic(piece)
          && isPrivate(piece)
          && piece.authorName == ''
          && piece.deleted == false
          && (piece.sourcePieceId == null || isId(piece.sourcePieceId));
      }

      function savesMusic(piece) {
        return changesOnly(musicFields())
          && hasMusic(piece);
      }

      function changesSharing(piece) {
        return changesOnly(sharingFields().concat(['withdrawals']))
          && isCount(piece.get('withdrawals', 0))
          && isText(piece.authorName, 0, 40)
          && (isPrivate(piece) || !piece.deleted)
          && (isPrivate(piece) || isPublic(piece) || isInOwnLine(piece));
      }

      function deletes(piece) {
        return changesOnly(['deleted', 'visibility', 'lineId'])
          && piece.deleted == true
          && isPrivate(piece);
      }

      // Before a piece's first save, a device reads that it is not there yet.
      allow get: if isSignedIn()
        && resource == null;
      allow read: if isUser(resource.data.ownerId) || isSharedWithUser(resource.data);
      allow create: if isLivingUser(request.resource.data.ownerId)
        && isNew(request.resource.data);
      allow update: if isUser(resource.data.ownerId)
        && (savesMusic(request.resource.data) || changesSharing(request.resource.data) || deletes(request.resource.data));
    }

    match /reports/{reportId} {
      function isOwnReport(report) {
        return writesOnly(['pieceId', 'reporterId', 'reason', 'reportedAt'])
          && isLivingUser(report.reporterId)
          && reportId == report.pieceId + '_' + report.reporterId
          && report.reason in ['copyright', 'offensive', 'spam']
          && report.reportedAt == request.time
          && isSharedWithUser(storedPiece(report.pieceId));
      }

      allow create, update: if isOwnReport(request.resource.data);
    }

    match /lines/{lineId} {
      allow read: if request.auth.uid in resource.data.memberIds;
    }

    match /challenges/{weekStart} {
      allow get: if isSignedIn();
    }

    match /stateWeekly/{weekStart}/shards/{shard} {
      allow read: if isSignedIn();
    }

    match /stateAllTime/{shard} {
      allow read: if isSignedIn();
    }
  }
}
