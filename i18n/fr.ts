export const fr: Record<string, string> = {
  'attachment.page': 'Page {page}',
  'attachment.removePage': 'Retirer la page {page}',
  'attachment.pdf': 'PDF, {pages, plural, one {# page} other {# pages}}',
  'attachment.removePdf': 'Retirer le PDF {page}',
  'attachment.pageOf': 'Page {page} sur {pages}',
  'attachment.previous': 'Précédente',
  'attachment.next': 'Suivante',
  'attachment.fullScreen': 'Afficher en plein écran',
  'attachment.missing': 'Fichier absent',
  'attachment.onItsWay': 'En attente d’iCloud',
  'attachment.notShown': 'Affichage impossible',
  'attachment.scanPage': 'Numériser une page',
  'attachment.addPage': 'Ajouter une page',
  'attachment.addFile': 'Joindre un fichier',

  'attachmentViewer.title': '{number} sur {count}',

  'breakdown.title': 'Décompte',
  'breakdown.method': 'Mode de calcul',
  'breakdown.calendar': 'Mois calendaires',
  'breakdown.calendarNote':
    'Les mois calendaires entiers de chaque embarquement, puis les jours restants à raison de 30 par mois, comme compte la MCA britannique.',
  'breakdown.thirtyDay': 'Mois de 30\u00a0jours',
  'breakdown.thirtyDayNote':
    'Tous les jours de mer à raison de 30 par mois, comme comptent les garde-côtes américains.',
  'breakdown.byFlag': 'Par pavillon',
  'breakdown.revalidation': 'Revalidation (STCW A-I/11)',
  'breakdown.revalidationNote':
    'Seul le service comme officier compte, et l’une des deux conditions suffit. Votre administration décide.',
  'breakdown.byCompany': 'Par armement',
  'breakdown.tankers': 'Qualifications navires-citernes',
  'breakdown.tankersNote':
    'Chacune exige 3 mois comme officier sur ce type de navire au cours des cinq dernières années.',
  'breakdown.experienceNote':
    'L’ancienneté dans l’armement est en années calendaires, congés compris. Les autres chiffres sont des années à bord.',
  'breakdown.notCounted': 'Non comptés',
  'breakdown.notCountedNote':
    'Ces contrats comptent dans votre temps de navigation total, mais pas dans ce qui dépend de la fonction ou du type de navire.',
  'breakdown.fiveYears': '12\u00a0mois sur les cinq dernières années',
  'breakdown.sixMonths': '3\u00a0mois sur les six derniers mois',
  'breakdown.oil': 'Pétroliers',
  'breakdown.chemical': 'Chimiquiers',
  'breakdown.gas': 'Gaziers',

  'category.stcw': 'Titre STCW',
  'category.medical': 'Aptitude médicale',
  'category.passport': 'Passeport',
  'category.visa': 'Visa',
  'category.seamansBook': 'Livret professionnel maritime',
  'category.other': 'Autre',

  'common.cancel': 'Annuler',
  'common.close': 'Fermer',
  'common.save': 'Enregistrer',
  'common.delete': 'Supprimer',
  'common.share': 'Partager',
  'common.import': 'Importer',
  'common.exporting': 'Sauvegarde en cours…',
  'common.calendarFailed':
    'Votre calendrier n’a pas pu être mis à jour\u00a0: il peut afficher d’anciennes dates.',
  'common.syncPaused': 'La synchronisation est en pause, car Pro a pris fin.',
  'common.syncStopped':
    'iCloud ne contient plus ce que cet appareil y avait enregistré, comme après un changement de compte ou de téléphone. Rien n’a été fusionné ni envoyé. Vérifiez que le compte iCloud est le vôtre, puis réactivez la synchronisation dans l’onglet «\u00a0Réglages\u00a0».',
  'common.updateThisDevice':
    'Votre autre appareil a une version plus récente de Dittybox. Faites aussi la mise à jour ici pour continuer à synchroniser.',
  'common.retry': 'Réessayer',
  'common.openSettings': 'Ouvrir les réglages',
  'common.syncPending': 'Synchro en attente',
  'common.restoreBackup': 'Restaurer une sauvegarde',
  'common.privacyPolicy': 'Confidentialité',
  'common.language': 'Langue',
  'common.noPasscode':
    'Cet appareil n’a pas de verrouillage d’écran. Définissez un code dans les réglages du système, puis réessayez.',

  'contract.overdue':
    'Le contrat sur {vessel} devait finir le {date}. Avez-vous débarqué\u00a0?',
  'contract.stillOpen':
    'Le contrat sur {vessel} n’a pas de date de débarquement\u00a0: ses jours continuent de compter. Avez-vous débarqué\u00a0?',
  'contract.enterSignOff': 'Saisir le débarquement',
  'contract.signOffTitle': 'Avez-vous débarqué\u00a0?',
  'contract.signOffMessage':
    'Un contrat qui devrait être terminé n’a pas de date de débarquement. Son temps de navigation et son salaire sont comptés jusqu’à aujourd’hui.',
  'contract.stillOnBoard': 'Je suis encore à bord',
  'contract.met': 'Atteint',
  'contract.toGo': 'Encore {length}',
  'contract.served': 'Service accompli\u00a0: {length}',
  'contract.reachedOn':
    'Avec vos contrats en cours et prévus, vous y serez le {date}.',
  'contract.notReached':
    'Vos contrats en cours et prévus n’y suffisent pas encore.',
  'contract.nextLicence': 'Prochain brevet',
  'contract.unknownRank':
    'La fonction n’est pas reconnue. Touchez pour la corriger.',
  'contract.unknownType':
    'Le type de navire n’est pas reconnu et ne compte donc pas comme navire-citerne. Touchez pour le corriger.',

  'contractForm.addTitle': 'Contrat',
  'contractForm.editTitle': 'Modifier',
  'contractForm.vessel': 'Navire',
  'contractForm.vesselName': 'Nom du navire',
  'contractForm.imo': 'Numéro OMI',
  'contractForm.imoLength': 'Un numéro OMI compte sept chiffres.',
  'contractForm.imoCheckDigit':
    'Le chiffre de contrôle ne correspond pas\u00a0: il y a peut-être une faute de frappe. Vous pouvez quand même enregistrer.',
  'contractForm.flag': 'Pavillon',
  'contractForm.vesselType': 'Type de navire',
  'contractForm.service': 'Service à bord',
  'contractForm.signOn': 'Date d’embarquement',
  'contractForm.signOff': 'Date de débarquement',
  'contractForm.signOffHint': 'Laissez vide tant que vous êtes à bord.',
  'contractForm.plannedEnd': 'Date de fin prévue',
  'contractForm.beforeSignOn':
    'Cette date ne peut pas précéder l’embarquement.',
  'contractForm.overlap':
    'Ces dates chevauchent le contrat sur {vessel}. Les jours communs ne comptent qu’une fois.',
  'contractForm.overdue':
    'La fin prévue est passée. Avez-vous débarqué\u00a0? Tant que la date n’est pas saisie, les jours continuent de compter.',
  'contractForm.pay': 'Salaire',
  'contractForm.currency': 'Devise',
  'contractForm.payBasis': 'Salaire indiqué',
  'contractForm.totalHint':
    'Tout ce que rapporte le contrat, d’après vos bulletins de paie, y compris heures supplémentaires, congés, primes et salaire à terre.',
  'contractForm.amountNeeded': 'Saisissez le montant versé.',
  'contractForm.evidence': 'Justificatifs',
  'contractForm.evidenceNote':
    'La page du livret maritime, une attestation d’embarquement, le contrat d’engagement ou des bulletins de paie.',
  'contractForm.repeat': 'Reconduire ce contrat',
  'contractForm.paidStatus': 'État du paiement',
  'contractForm.amountPaid': 'Montant versé',
  'contractForm.moreDetails': 'Plus de détails',
  'contractForm.company': 'Armement',
  'contractForm.grossTonnage': 'Jauge brute',
  'contractForm.deadweight': 'Port en lourd en tonnes',
  'contractForm.engineType': 'Type de moteur',
  'contractForm.enginePower': 'Puissance machine en kW',
  'contractForm.notes': 'Notes',
  'contractForm.deleteTitle': 'Supprimer ce contrat\u00a0?',
  'contractForm.deleteMessage':
    'Ses jours de mer et ses salaires sortiront de vos totaux, et ses justificatifs seront supprimés. Cette action est irréversible.',

  'copies.cv': 'CV',
  'copies.documents': 'Documents',
  'copies.cvAndDocuments': 'CV et documents',
  'copies.incomplete':
    'Un fichier de ce document est absent de cet appareil ou endommagé. Vous pouvez toujours ouvrir et partager les autres un par un.',

  'crop.cropTitle': 'Recadrer',
  'crop.cropConfirm': 'Utiliser',
  'crop.cropCancel': 'Annuler',

  'deckService.any': '{length} au pont',
  'deckService.cadet': '{length} comme élève officier pont',
  'deckService.officer': '{length} comme officier pont',
  'deckService.senior': '{length} comme second capitaine',

  'defaultReminders.title': 'Rappels par défaut',
  'defaultReminders.note':
    'Chaque nouveau document reçoit ces rappels. Les documents existants gardent les leurs.',

  'dialogs.ok': 'OK',
  'dialogs.cancel': 'Annuler',
  'dialogs.failedTitle': 'Cela n’a pas fonctionné',
  'dialogs.failed':
    'Vos données sont inchangées. Vérifiez qu’il reste de l’espace sur l’appareil, puis réessayez.',
  'dialogs.logbookFull':
    'Vos données ont atteint la limite de {megabytes}\u00a0Mo de texte\u00a0: ceci n’a pas été enregistré. Supprimez une fiche ou raccourcissez les longues notes pour faire de la place.',
  'dialogs.alreadyRenewed':
    'Ce document a été renouvelé entre-temps. Modifiez plutôt le nouveau.',
  'dialogs.datesChanged':
    'Une date a été modifiée entre-temps sur votre autre appareil, et les deux ne concordent plus. Rouvrez le formulaire.',
  'dialogs.lockedMeanwhile':
    'Dittybox s’est verrouillé avant que le fichier soit prêt. Gardez l’application ouverte et réessayez.',
  'dialogs.notSavedThere':
    'L’emplacement choisi n’a pas accepté le fichier. Vérifiez son espace libre ou choisissez-en un autre.',
  'dialogs.libraryDenied':
    'Dittybox n’a pas accès à vos photos. Autorisez-le dans les réglages du système.',
  'dialogs.noCalendar':
    'Aucun calendrier de cet appareil n’accepte de nouveaux événements. Ajoutez-en un dans votre application de calendrier, puis réessayez.',

  'document.daysLeft':
    '{days, plural, =0 {dernier jour} one {encore #\u00a0jour} other {encore #\u00a0jours}}',
  'document.daysAgo':
    '{days, plural, one {depuis #\u00a0jour} other {depuis #\u00a0jours}}',
  'document.archived': 'Archivé',
  'document.expiryBeforeIssue':
    'La date d’expiration ne peut pas précéder la date de délivrance.',
  'document.noExpiryHint': 'Laissez vide s’il n’expire pas.',
  'document.otherDates': 'Dates sur la page\u00a0: {label}',
  'document.twoReadings':
    'Cette date peut se lire de deux façons. Choisissez la bonne.',
  'document.readings': 'Lectures possibles\u00a0: {label}',
  'document.workedOut': 'D’après sa validité\u00a0: {date}',
  'document.whoseTitle': 'À qui est ce document\u00a0?',
  'document.whose':
    '«\u00a0{title}\u00a0» est au nom de {holder}. Le document d’une autre personne est exclu de votre CV et du contrôle avant embarquement, mais garde ses rappels.',
  'document.mine': 'À moi',
  'document.someoneElses': 'À quelqu’un d’autre',

  'documentDetail.title': 'Document',
  'documentDetail.edit': 'Modifier',
  'documentDetail.goneTitle': 'Ce document a été supprimé',
  'documentDetail.gone': 'Revenez en arrière pour voir vos autres documents.',
  'documentDetail.reminders': 'Rappels',
  'documentDetail.remindersNote':
    'Les rappels arrivent à 9\u00a0h, heure locale.',
  'documentDetail.noExpiryNote':
    'Les rappels commencent dès que le document a une date d’expiration.',
  'documentDetail.expiryDayNote':
    'Tous sont passés\u00a0: un dernier arrivera le jour de l’expiration, à 9\u00a0h.',
  'documentDetail.noneToCome': 'Plus aucun rappel à venir.',
  'documentDetail.sharePdf': 'Partager en PDF',
  'documentDetail.scanNext': 'Scan suivant',
  'documentDetail.inCv': 'Afficher dans mon CV',
  'documentDetail.someoneElses': 'Document d’une autre personne',
  'documentDetail.someoneElsesDetail':
    'Exclu du CV et du contrôle avant embarquement',
  'documentDetail.archiveTitle': 'Archiver ce document\u00a0?',
  'documentDetail.archiveMessage':
    'Ses rappels s’arrêteront. Vous dépassez les {documents} documents de la version gratuite\u00a0: il faudrait Pro pour le sortir des archives.',
  'documentDetail.bringOldBackTitle': 'Rétablir l’ancien document\u00a0?',
  'documentDetail.bringOldBackMessage':
    'Vous avez supprimé un renouvellement. Le document qu’il remplaçait est dans les archives, sans rappels.',
  'documentDetail.bringOldBack': 'Rétablir',
  'documentDetail.leaveArchived': 'Laisser archivé',
  'documentDetail.passed': 'Déjà passé',
  'documentDetail.addToCalendar': 'Ajouter au calendrier',
  'documentDetail.removeFromCalendar': 'Retirer du calendrier',
  'documentDetail.inCalendar': 'Dans votre calendrier le {date}',
  'documentDetail.renew': 'Renouveler',
  'documentDetail.archive': 'Archiver',
  'documentDetail.archiveDetail':
    'Le conserve avec ses scans, sans rappels et hors du rapport',
  'documentDetail.bringBack': 'Sortir des archives',
  'documentDetail.deleteTitle': 'Supprimer ce document\u00a0?',
  'documentDetail.deleteMessage':
    'Ses scans, ses rappels et son événement de calendrier seront aussi supprimés. Cette action est irréversible.',

  'documentField.category': 'Catégorie',
  'documentField.title': 'Intitulé',
  'documentField.number': 'Numéro',
  'documentField.holderName': 'Titulaire',
  'documentField.issuer': 'Délivré par',
  'documentField.issueDate': 'Date de délivrance',
  'documentField.expiryDate': 'Date d’expiration',
  'documentField.notes': 'Notes',
  'documentField.scans': 'Scans et fichiers',

  'documentForm.addTitle': 'Document',
  'documentForm.editTitle': 'Modifier',
  'documentForm.renewTitle': 'Renouveler',
  'documentForm.nothingRead': 'Texte non reconnu\u00a0; remplissez à la main',
  'documentForm.renewing':
    'Numérisez le nouveau document ou saisissez son numéro et ses dates. L’ancien sera archivé à l’enregistrement.',
  'documentForm.renewAnywayTitle': 'Remplacer l’ancien document\u00a0?',
  'documentForm.renewalHasNoExpiry':
    'Ce renouvellement n’a pas de date d’expiration. L’ancien document sera archivé, et aucun des deux n’aura de rappel.',
  'documentForm.renewalIsNotLater':
    'Ce renouvellement n’expire pas plus tard que l’ancien document. Vérifiez sa date d’expiration.',
  'documentForm.removeExpiryTitle': 'Supprimer la date d’expiration\u00a0?',
  'documentForm.removeExpiry':
    'Sans cette date, aucun rappel ne sera envoyé pour ce document.',
  'documentForm.renewAnyway': 'Enregistrer quand même',

  'documents.title': 'Documents',
  'documents.add': 'Ajouter',
  'documents.scan': 'Numériser',
  'documents.emptyTitle': 'Pas encore de document',
  'documents.empty':
    'Numérisez un brevet ou ajoutez-le à la main. Dittybox vous prévient des semaines avant son expiration.',
  'documents.group': '{name} ({count, number})',
  'documents.archived': 'Archives',
  'documents.importFolder': 'Importer PDF et photos',
  'documents.filter': 'Filtrer par catégorie',
  'documents.allCategories': 'Tous',
  'documents.details': 'Détails',
  'documents.syncStoppedTitle': 'La synchronisation s’est désactivée',
  'documents.syncStopped':
    'Synchronisation désactivée\u00a0: iCloud n’a plus les données de cet appareil.',
  'documents.backupDue': 'Certaines données ne sont pas sauvegardées.',
  'documents.backUp': 'Sauvegarder',
  'documents.mayPause':
    'Android peut suspendre vos rappels quand vous êtes en mer.',
  'documents.pausingTitle': 'Gardez vos rappels actifs en mer',
  'documents.pausing':
    'Android suspend les applications inutilisées pendant quelques mois, et leurs rappels s’arrêtent. Dans les paramètres Android de Dittybox, désactivez la suspension en cas d’inactivité. Un événement dans l’agenda fait un bon second rappel.',
  'documents.gotIt': 'Compris',
  'documents.allLast': 'Tous vos documents couvrent le contrat',
  'documents.someLapse':
    '{count, plural, one {# document expire trop tôt pour le contrat} other {# documents expirent trop tôt pour le contrat}}',
  'documents.until': '{vessel}, jusqu’au {date}',
  'documents.checkOffer': 'Mes titres couvriront-ils un contrat\u00a0?',

  'earnings.title': 'Revenus à déclarer',
  'earnings.year': 'Année fiscale',
  'earnings.seaDays': 'Jours de mer',
  'earnings.share': 'Partager le relevé (CSV)',
  'earnings.noWages':
    'Aucun revenu pour cette année. Un contrat compte dès qu’il a un salaire et des jours de mer.',
  'earnings.notDaysAbroad':
    'Les jours de mer ne sont pas des jours à l’étranger, que le fisc compte selon ses propres règles.',

  'engineService.any': '{length} à la machine',
  'engineService.cadet': '{length} comme élève officier machine',
  'engineService.officer': '{length} comme officier mécanicien',
  'engineService.senior': '{length} comme second mécanicien',

  'form.requiredLabel': '{label}, obligatoire',
  'form.required': 'Remplissez ce champ.',
  'form.tooLong': 'Saisissez au plus {max, number} caractères.',
  'form.chooseDate': 'Choisir une date\u00a0: {label}',
  'form.datePlaceholder': 'jj/mm/aa',
  'form.notADate':
    'Saisissez le jour, le mois et l’année, par exemple 12/3/27, ou choisissez dans le calendrier.',
  'form.impossibleDate':
    'Vérifiez l’année. Cette date doit se situer entre le {earliest} et le {latest}.',
  'form.clearField': 'Effacer\u00a0: {label}',
  'form.notANumber': 'Saisissez un nombre, en chiffres uniquement.',
  'form.ambiguous':
    'Il peut s’agir de milliers ou de décimales. Pour des milliers, retirez le séparateur. Pour des décimales, ajoutez un zéro à la fin.',
  'form.tooManyDecimals':
    '{digits, plural, =0 {Saisissez un nombre entier.} one {Saisissez au plus # décimale.} other {Saisissez au plus # décimales.}}',
  'form.tooLarge': 'Ce nombre est trop grand.',
  'form.done': 'OK',
  'form.choose': 'Choisir',
  'form.suggestions': 'Suggestions\u00a0: {label}',
  'form.discardTitle': 'Abandonner les modifications\u00a0?',
  'form.discardMessage': 'Ce que vous avez saisi ici n’a pas été enregistré.',
  'form.discard': 'Abandonner',
  'form.keepEditing': 'Continuer la saisie',

  'goalForm.title': 'Objectif',
  'goalForm.licence': 'Brevet',
  'goalForm.since': 'Service compté à partir du',
  'goalForm.sinceHint':
    'En général, la date de votre brevet actuel. Laissez vide pour compter tout le service.',
  'goalForm.ownRules': 'Seuils de votre administration',
  'goalForm.ownRulesNote':
    'Ils varient selon l’administration. Laissez un champ vide pour garder la valeur habituelle.',
  'goalForm.months': 'Mois requis',
  'goalForm.otherMonths': 'Mois par l’autre voie',
  'goalForm.partMonths': 'Dont dans la fonction supérieure',
  'goalForm.usually': 'En général, {requirement}.',
  'goalForm.monthsRange': 'Saisissez un nombre entier de 1 à {max}.',
  'goalForm.leastTonnage': 'Jauge brute minimale',
  'goalForm.leastPower': 'Puissance minimale en kW',
  'goalForm.followRank': 'Revenir à ma fonction',

  'importContracts.title': 'Importer',
  'importContracts.introTitle': 'Depuis votre tableau',
  'importContracts.intro':
    'Choisissez un fichier Excel, OpenDocument, CSV ou texte, par exemple votre dernier dossier de candidature. Rien ne change avant l’aperçu.',
  'importContracts.chooseFile': 'Choisir un fichier',
  'importContracts.pasted': 'Ou collez des lignes, avec leurs en-têtes',
  'importContracts.readPasted': 'Lire ces lignes',
  'importContracts.refused': 'Lecture impossible',
  'importContracts.dateOrder': 'Quelle date désigne {text}\u00a0?',
  'importContracts.dateOrderNote':
    'Votre réponse vaut pour toutes les dates du fichier.',
  'importContracts.answerFirst': 'Choisissez d’abord comment lire les dates.',
  'importContracts.currency': 'Devise des salaires',
  'importContracts.newContracts': 'Nouveaux contrats',
  'importContracts.known':
    '{count, plural, one {# contrat existe déjà et sera ignoré.} other {# contrats existent déjà et seront ignorés.}}',
  'importContracts.noneFound':
    'Aucun contrat trouvé. Indiquez ci-dessous les colonnes du navire et de la date d’embarquement, ou choisissez un autre fichier.',
  'importContracts.columns': 'Colonnes',
  'importContracts.column': 'Colonne {number}',
  'importContracts.holds': 'Cette colonne contient',
  'importContracts.ignored': 'Non importée',
  'importContracts.problems': 'Lecture impossible ({count, number})',
  'importContracts.contracts': 'Contrats ({count, number})',
  'importContracts.rowSkipped': 'La ligne {row} est ignorée',
  'importContracts.valueSkipped':
    'La ligne {row} est importée sans cette valeur',
  'importContracts.import':
    'Importer {count, plural, one {# contrat} other {# contrats}}',
  'importContracts.another': 'Choisir un autre fichier',

  'importDocuments.title': 'Importer',
  'importDocuments.introTitle': 'Tout un dossier d’un coup',
  'importDocuments.intro':
    'Choisissez tous vos brevets et certificats, en PDF ou en images. Ils sont lus sur cet appareil, et vous vérifiez la liste avant tout enregistrement.',
  'importDocuments.limits':
    'Chaque fichier peut faire jusqu’à {megabytes}\u00a0Mo et {pages} pages. Vous pouvez aussi partager des fichiers vers Dittybox depuis un e-mail ou une messagerie.',
  'importDocuments.chooseFiles': 'Choisir des fichiers',
  'importDocuments.choosePhotos': 'Choisir des photos',
  'importDocuments.photo': 'Photo {number}',
  'importDocuments.untitled': 'Document sans intitulé',
  'importDocuments.reading': 'Lecture de vos fichiers…',
  'importDocuments.readingCount': '{done, number} sur {count, number}',
  'importDocuments.saving': 'Enregistrement…',
  'importDocuments.known':
    '{count, plural, one {# fichier existe déjà et a été ignoré.} other {# fichiers existent déjà et ont été ignorés.}}',
  'importDocuments.needALook': 'À vérifier ({count, number})',
  'importDocuments.ready': 'Prêts ({count, number})',
  'importDocuments.attach': 'Joindre à «\u00a0{title}\u00a0»',
  'importDocuments.renew':
    'Enregistrer comme renouvellement de «\u00a0{title}\u00a0»',
  'importDocuments.archive': 'Archiver, car il en existe un plus récent',
  'importDocuments.split':
    'Scinder en {count, plural, one {# document} other {# documents}}',
  'importDocuments.saveAll': 'Tout enregistrer ({count, number})',
  'importDocuments.uncheckedTitle': 'Enregistrer sans vérifier\u00a0?',
  'importDocuments.uncheckedExpiry':
    '{count, plural, one {Aucune date d’expiration trouvée sur # document. Il sera enregistré comme «\u00a0Sans échéance\u00a0», sans rappels.} other {Aucune date d’expiration trouvée sur # documents. Ils seront enregistrés comme «\u00a0Sans échéance\u00a0», sans rappels.}}',
  'importDocuments.uncheckedDates':
    'Les dates de {count, plural, one {# document} other {# documents}} sont peut-être fausses, et les rappels aussi.',
  'importDocuments.saveAnyway': 'Enregistrer quand même',
  'importDocuments.checkFirst': 'Vérifier d’abord',

  'importItem.title': 'Vérification',
  'importItem.done': 'Terminé',
  'importItem.pages': 'Pages',
  'importItem.join': 'Ajouter les pages d’un autre',
  'importItem.splitHere': 'Nouveau document dès la page {page}',
  'importItem.splitAll': 'Un document par page',
  'importItem.remove': 'Ne pas importer',

  'importWarning.severalDocuments': 'Semble contenir plusieurs documents',
  'importWarning.noTitle': 'Intitulé introuvable',
  'importWarning.noExpiry': 'Date d’expiration introuvable',
  'importWarning.ambiguousDate': 'Une date peut se lire de deux façons',

  'joining.title': 'Avant d’embarquer',
  'joining.contract': 'Contrat',
  'joining.offer': 'Une offre',
  'joining.joiningDate': 'Date d’embarquement',
  'joining.length': 'Durée en mois',
  'joining.endDate': 'Ou la date de fin exacte',
  'joining.inThePast': 'Cette date est passée.',
  'joining.beforeJoiningDate':
    'Cette date ne peut pas précéder l’embarquement.',
  'joining.enterDates':
    'Saisissez des dates à partir d’aujourd’hui pour vérifier vos documents.',
  'joining.more': 'et {count, number} de plus',
  'joining.allLast': 'Tout reste valide',
  'joining.someLapse':
    '{count, plural, one {# document expire trop tôt} other {# documents expirent trop tôt}}',
  'joining.beforeJoining': 'Expire avant le contrat',
  'joining.onBoard': 'Expire à bord',
  'joining.tooSoonAfter': 'Expire trop tôt après le contrat',
  'joining.margins':
    'Un contrat peut se prolonger\u00a0: le passeport devrait rester valide six mois après le débarquement, et les autres documents 30\u00a0jours.',

  'licence.deckOfficer': 'Chef de quart passerelle',
  'licence.chiefMate': 'Second capitaine',
  'licence.master': 'Capitaine',
  'licence.engineerOfficer': 'Chef de quart machine',
  'licence.secondEngineer': 'Second mécanicien',
  'licence.chiefEngineer': 'Chef mécanicien',
  'licence.deckRating': 'Matelot de quart passerelle',
  'licence.engineRating': 'Mécanicien de quart machine',
  'licence.ableDeck': 'Marin qualifié pont',
  'licence.ableEngine': 'Marin qualifié machine',

  'missing.passport': 'Aucun passeport avec date d’expiration n’est enregistré',
  'missing.medical':
    'Aucune aptitude médicale avec date d’expiration n’est enregistrée',

  'nextLicence.change': 'Modifier',
  'nextLicence.decides': 'Votre administration décide du service qui compte.',
  'nextLicence.eitherRoute': 'L’une des deux voies suffit.',
  'nextLicence.workshop':
    'Le temps en atelier compte aussi, mais n’est pas inclus ici.',
  'nextLicence.onceQualified':
    'Seul compte le service depuis votre certificat de matelot ou de mécanicien de quart. Indiquez ce jour dans «\u00a0Modifier\u00a0».',
  'nextLicence.since': 'Compté à partir du {date}.',
  'nextLicence.ofWhich': '{all}, dont {part}',
  'nextLicence.leastTonnage':
    '{service} sur des navires de {size, number}\u00a0UMS ou plus',
  'nextLicence.leastPower':
    '{service} sur des navires de {size, number}\u00a0kW ou plus',
  'nextLicence.counted': 'Comptés ({count, number})',
  'nextLicence.notCounted': 'Non comptés ({count, number})',
  'nextLicence.noTonnage': 'Jauge non précisée',
  'nextLicence.noPower': 'Puissance non précisée',
  'nextLicence.tonnageTooSmall': 'Jauge insuffisante',
  'nextLicence.powerTooSmall': 'Puissance insuffisante',
  'nextLicence.otherRank':
    'Cette fonction ne compte pas pour la voie la plus courte',
  'nextLicence.tooEarly': 'Avant le jour à partir duquel le service compte',
  'nextLicence.noEvidence': 'Aucun justificatif joint',
  'nextLicence.noGoalTitle': 'Aucune étape suivante connue pour votre fonction',
  'nextLicence.noGoal': 'Choisissez un brevet dans «\u00a0Modifier\u00a0».',

  'onboarding.welcome': 'Bienvenue à bord',
  'onboarding.promise':
    'Vos brevets, vos rappels et votre temps de navigation au même endroit. Sans compte, même sans réseau.',
  'onboarding.aboutYou': 'À propos de vous',
  'onboarding.reminders': 'Me prévenir avant l’expiration',
  'onboarding.start': 'Commencer',

  'owner.promptTitle': 'Confirmez votre identité',
  'owner.promptCancel': 'Annuler',

  'paidStatus.unpaid': 'Non payé',
  'paidStatus.partial': 'Payé en partie',
  'paidStatus.paid': 'Payé',

  'parts.search': 'Rechercher',
  'parts.clearSearch': 'Effacer la recherche',
  'parts.noMatches': 'Aucun résultat',
  'parts.noMatchesHint':
    'Vérifiez l’orthographe ou essayez avec moins de mots.',
  'parts.calendarDenied':
    'L’accès au calendrier est désactivé\u00a0: les échéances ne peuvent pas y être ajoutées ni mises à jour.',
  'parts.freeLimit':
    '{count, number} sur {limit, number} dans la version gratuite',
  'parts.overFreeLimit': 'Au-delà de {limit, number}, l’ajout nécessite Pro',
  'parts.exported': 'Sauvegarde enregistrée',
  'parts.exportedHint': 'Gardez-en une copie ailleurs que sur cet appareil.',
  'parts.exportedWithout':
    '{count, plural, one {# scan ou fichier a été omis, car il est absent de cet appareil ou endommagé.} other {# scans ou fichiers ont été omis, car ils sont absents de cet appareil ou endommagés.}}',
  'parts.exportFailedTitle': 'La sauvegarde n’a pas été enregistrée',
  'parts.exportFailed':
    'Impossible d’écrire le fichier sur cet appareil. Vérifiez qu’il reste de l’espace, puis réessayez.',
  'parts.yearStart': 'Début de l’année fiscale',

  'pay.monthlyWage': 'Salaire mensuel',
  'pay.dayRate': 'Taux journalier',
  'pay.totalPay': 'Total réel',

  'payBasis.monthlyWage': 'Au mois',
  'payBasis.dayRate': 'À la journée',
  'payBasis.totalPay': 'Au total',

  'person.fullName': 'Nom complet',
  'person.fullNameHint': 'Comme sur votre passeport.',

  'privacy.nothingTitle': 'Nous ne collectons rien',
  'privacy.nothing':
    'Dittybox n’a ni compte, ni serveur, ni publicité, ni mesure d’audience. Nous ne voyons jamais vos documents, votre service en mer ni votre usage de l’application.',
  'privacy.deviceTitle': 'Vos données restent avec vous',
  'privacy.device':
    'Le texte de vos scans et fichiers est lu sur cet appareil. Dittybox ne les envoie nulle part, sauf vers votre propre iCloud si vous activez la synchronisation sur un iPhone ou un iPad. La sauvegarde de l’iPhone et un transfert entre téléphones les incluent aussi. La sauvegarde d’Android inclut vos données sans leurs scans, et seulement si elle est chiffrée de bout en bout.',
  'privacy.sharingTitle': 'Vous choisissez quoi partager',
  'privacy.sharing':
    'Une sauvegarde, un PDF, un tableau ou une page ne va que là où vous l’envoyez, sans chiffrement. Un rappel ou un événement de calendrier affiche l’intitulé et la date d’expiration d’un document, et votre calendrier peut synchroniser ses événements avec son propre compte.',
  'privacy.othersTitle': 'Apple et Google',
  'privacy.others':
    'Sous iOS, le texte est lu par le système lui-même. Sous Android, il l’est par ML Kit de Google, dans l’application, qui n’a pas l’autorisation d’accéder à Internet. Les achats sont traités par l’App Store ou Google Play selon leurs propres conditions.',
  'privacy.deletingTitle': 'Suppression',
  'privacy.deleting':
    'Les scans et fichiers d’une fiche supprimée quittent aussitôt l’appareil. Le reste est effacé après 30 jours, y compris d’iCloud à la synchronisation suivante de chaque appareil\u00a0; seuls restent un identifiant aléatoire et l’heure de la suppression. Si des données endommagées doivent être remplacées, leur copie et leurs scans restent 30 jours sur l’appareil. Supprimer l’application efface toutes ses données de l’appareil. Un appareil qui ne se synchronise plus laisse sa dernière copie dans votre iCloud jusqu’à ce que vous y supprimiez les données de Dittybox.',

  'pro.title': 'Dittybox Pro',
  'pro.heading': 'De la place pour toute une carrière',
  'pro.freeTier':
    'La version gratuite accepte {documents} documents et {contracts} contrats.',
  'pro.unlimited': 'Documents et contrats illimités',
  'pro.reminders': 'Autant de rappels que nécessaire',
  'pro.share': 'Votre CV et toutes vos copies en un seul envoi',
  'pro.trialEnds': 'Il prend fin le {date}.',
  'pro.sync': 'iPhone et iPad synchronisés via votre iCloud',
  'pro.contacting': 'Connexion à la boutique…',
  'pro.perDay':
    '{count, plural, one {{price} par jour} other {{price} tous les #\u00a0jours}}',
  'pro.perWeek':
    '{count, plural, one {{price} par semaine} other {{price} toutes les #\u00a0semaines}}',
  'pro.perMonth':
    '{count, plural, one {{price} par mois} other {{price} tous les #\u00a0mois}}',
  'pro.perYear':
    '{count, plural, one {{price} par an} other {{price} tous les #\u00a0ans}}',
  'pro.trialThen':
    '{days, plural, one {#\u00a0jour gratuit} other {#\u00a0jours gratuits}}, puis {price}',
  'pro.startTrial': 'Essayer gratuitement',
  'pro.subscribe': 'S’abonner',
  'pro.restore': 'Restaurer les achats',
  'pro.manage': 'Gérer l’abonnement',
  'pro.unreachableTitle': 'La boutique est injoignable',
  'pro.unreachable':
    'Vérifiez votre connexion et votre compte sur la boutique, puis réessayez.',
  'pro.pending':
    'Votre achat est en attente. Pro démarre dès que la boutique confirme le paiement.',
  'pro.nothingToRestore': 'Ce compte n’a aucun abonnement Pro en cours.',
  'pro.lapsed':
    'Pro a pris fin. Tout ce que vous avez saisi reste consultable et modifiable, et tous vos rappels continuent d’arriver.',
  'pro.renewal':
    'Le paiement est prélevé via votre compte sur la boutique, après l’essai gratuit s’il y en a un. L’abonnement se renouvelle automatiquement au prix indiqué, sauf résiliation dans ce compte au moins 24\u00a0heures avant la fin de l’essai ou de la période.',
  'pro.privacyNote':
    'La boutique traite le paiement. Nous ne recevons aucune de vos données personnelles.',
  'pro.terms': 'Conditions d’utilisation',

  'proReason.documents':
    'La version gratuite accepte {documents} documents. Avec Pro, ajoutez-en davantage.',
  'proReason.contracts':
    'La version gratuite accepte {contracts} contrats. Avec Pro, ajoutez-en davantage.',
  'proReason.rulesOfDocument':
    'Dans la version gratuite, vous ne pouvez ajouter un rappel qu’à un document qui n’en a aucun.',
  'proReason.defaultRules':
    'La version gratuite permet jusqu’à {defaultRules} rappels par défaut.',
  'proReason.report':
    'La version gratuite affiche un aperçu de votre CV. Avec Pro, vous pouvez le partager.',
  'proReason.send':
    'La version gratuite partage un document à la fois. Avec Pro, envoyez-en plusieurs, ainsi que le CV.',
  'proReason.sync': 'La synchronisation avec iCloud fait partie de Pro.',

  'proState.none': 'Version gratuite',
  'proState.trial': 'Votre essai gratuit est en cours',
  'proState.active': 'Pro est actif',
  'proState.expired': 'Pro a pris fin',

  'profile.title': 'Profil',
  'profile.forAgencies': 'Pour les agences de recrutement',
  'profile.forAgenciesNote':
    'Ces informations figurent en tête de votre CV et ne servent à rien d’autre.',
  'profile.badEmail':
    'Vérifiez l’adresse. Elle doit ressembler à nom@example.com.',
  'profile.more': 'Photo et autres infos pour les agences',
  'profile.photo': 'Photo',
  'profile.choosePhoto': 'Choisir une photo',
  'profile.removePhoto': 'Retirer la photo',

  'recordKind.documents': 'Documents',
  'recordKind.reminderRules': 'Rappels',
  'recordKind.contracts': 'Contrats',
  'recordKind.attachments': 'Scans et fichiers',
  'recordKind.profile': 'Profil et préférences',

  'recovery.logbookTitle': 'Impossible d’ouvrir vos données',
  'recovery.deviceTitle': 'Impossible d’ouvrir les réglages pour cet appareil',
  'recovery.unreadable':
    'Le stockage de l’appareil n’a pas répondu. Rien n’a été modifié. Réessayez ou redémarrez l’appareil.',
  'recovery.corrupt':
    'Les données enregistrées sont endommagées. Rien n’a été modifié.',
  'recovery.newerVersion':
    'Ces données viennent d’une version plus récente de Dittybox. Rien n’a été modifié. Mettez l’application à jour pour les ouvrir.',
  'recovery.reset': 'Réinitialiser ces réglages',
  'recovery.resetNote':
    'Vos documents, scans et contrats ne sont pas touchés. La réinitialisation ne désactive que le verrouillage, la synchronisation et les mises à jour du calendrier.',
  'recovery.retryFailed': 'Cela n’a pas suffi. L’ouverture reste impossible.',
  'recovery.restoreProTitle': 'Pro doit être restauré',
  'recovery.restorePro':
    'Si vous avez Pro, sa trace a été perdue avec les réglages. Elle reviendra quand vous ouvrirez Dittybox avec une connexion ou choisirez «\u00a0Restaurer les achats\u00a0».',
  'recovery.leftOut': 'Données endommagées et écartées',
  'recovery.openReadable': 'Ouvrir ce qui est lisible',
  'recovery.afresh': 'Repartir de zéro',
  'recovery.afreshTitle': 'Repartir sans aucune donnée\u00a0?',
  'recovery.afreshMessage':
    'Si la synchronisation est activée, vos données reviendront d’iCloud. Sinon, elles ne seront plus dans l’application.',
  'recovery.keptNote':
    'Quel que soit votre choix, une copie des données endommagées et de leurs scans reste {days} jours sur cet appareil.',

  'refusedFile.notCopied':
    'Impossible à récupérer. Téléchargez-le d’abord sur cet appareil.',
  'refusedFile.notRead':
    'Lecture impossible. Vérifiez qu’il reste de l’espace sur l’appareil.',
  'refusedFile.otherType': 'Ni un PDF ni une image',
  'refusedFile.damaged': 'Endommagé, impossible à ouvrir',
  'refusedFile.password':
    'Demande un mot de passe. Enregistrez une copie sans mot de passe et ajoutez-la.',
  'refusedFile.tooLarge': 'Dépasse {megabytes}\u00a0Mo',
  'refusedFile.tooManyPages': 'Dépasse {pages} pages',

  'reminders.channel': 'Rappels d’expiration',
  'reminders.expires':
    '{days, plural, =0 {Expire aujourd’hui, le {date}.} one {Expire dans #\u00a0jour, le {date}.} other {Expire dans #\u00a0jours, le {date}.}}',
  'reminders.noticeTitle': 'Ouvrez Dittybox',
  'reminders.noticeBody':
    'Un document demande votre attention. Ouvrez l’application pour le voir et continuer à recevoir vos rappels.',

  'report.title': 'CV maritime',
  'report.preview': 'Aperçu',
  'report.asOf': 'Validité et temps de navigation au {date}',
  'report.continued': '{title} (suite)',
  'report.rankSought': 'Fonction recherchée\u00a0: {rank}',
  'report.presentRank': 'Fonction actuelle',
  'report.availability': 'Disponibilité',
  'report.availableNow': 'Immédiate',
  'report.keyDocuments': 'Documents principaux',
  'report.courses': 'Certificats et formations STCW',
  'report.otherDocuments': 'Autres formations et documents',
  'report.document': 'Document',
  'report.issuer': 'Délivré par',
  'report.number': 'Numéro',
  'report.issued': 'Délivré le',
  'report.expires': 'Expire le',
  'report.status': 'État',
  'report.total': 'Temps de navigation total\u00a0: {duration}',
  'report.contractCount':
    '{count, plural, one {#\u00a0contrat} other {#\u00a0contrats}}',
  'report.vesselCount':
    '{count, plural, one {#\u00a0navire} other {#\u00a0navires}}',
  'report.vessel': 'Navire',
  'report.formerly': 'ex-{names}',
  'report.type': 'Type',
  'report.flag': 'Pavillon',
  'report.grossTonnage': 'UMS',
  'report.deadweight': 'tpl',
  'report.engine': 'Moteur principal',
  'report.power': '{value}\u00a0kW',
  'report.company': 'Armateur',
  'report.signOn': 'Du',
  'report.signOff': 'Au',
  'report.days': 'Jours',
  'report.monthsAndDays': '{months} m {days} j',
  'report.earlierRanks': 'Fonctions antérieures',
  'report.currency': 'Devise',
  'report.nothingYet':
    'Aucun document ni service en mer n’a encore été enregistré.',

  'reportPreview.title': 'Aperçu',
  'reportPreview.making': 'Création du PDF…',
  'reportPreview.failedTitle': 'Impossible de créer le PDF',
  'reportPreview.failed':
    'Vérifiez qu’il reste de l’espace sur l’appareil, puis réessayez.',
  'reportPreview.noSectionsTitle': 'Rien à imprimer',
  'reportPreview.chooseSections': 'Choisir les rubriques',
  'reportPreview.notShown':
    'Le PDF a été créé, mais ne peut pas être affiché ici.',
  'reportPreview.summary':
    'CV en PDF\u00a0: {name}. Rubriques\u00a0: {sections}',
  'reportPreview.previewOnly':
    'Ceci est un aperçu. Avec Pro, partagez le PDF sans filigrane.',

  'reportTab.title': 'Rapport',
  'reportTab.firstPage': 'La première page de votre CV',
  'reportTab.notShown':
    'Impossible d’afficher la page. Touchez pour ouvrir l’aperçu.',
  'reportTab.contact': 'Nom et coordonnées',
  'reportTab.contactMissing':
    'Ajoutez un e-mail ou un téléphone pour que les agences puissent vous joindre',
  'reportTab.language': 'Langue du rapport',
  'reportTab.sections': 'Rubriques',
  'reportTab.sectionsNote':
    'Vos notes et vos documents archivés n’y figurent jamais.',
  'reportTab.joinHitches': 'Regrouper les embarquements',
  'reportTab.joinHitchesDetail':
    'Les contrats successifs dans la même fonction sur le même navire tiennent sur une ligne',
  'reportTab.send': 'Envoyer des documents',
  'reportTab.preview': 'Aperçu du PDF',

  'restore.empty': 'Le fichier est vide.',
  'restore.notUtf8':
    'Le fichier n’est pas du texte UTF-8. Choisissez le fichier .json tel que Dittybox l’a exporté.',
  'restore.notJson':
    'Le fichier n’est pas au format JSON. Choisissez le fichier .json exporté par Dittybox.',
  'restore.cutOff':
    'Le fichier est incomplet ou endommagé. Copiez-le ou téléchargez-le à nouveau.',
  'restore.otherFormat':
    'Le fichier est au format JSON, mais ce n’est pas une sauvegarde Dittybox.',
  'restore.newerVersion':
    'Cette sauvegarde vient d’une version plus récente de Dittybox. Mettez l’application à jour, puis réessayez.',
  'restore.badValue':
    'Une valeur du fichier est absente ou incorrecte\u00a0: {place}',
  'restore.tooMuchData':
    'Le fichier contient bien plus de fiches que Dittybox n’en accepte.',
  'restore.fileTooLarge': 'Un scan du fichier dépasse {megabytes}\u00a0Mo.',
  'restore.title': 'Importer',
  'restore.introTitle': 'Choisissez un fichier de sauvegarde',
  'restore.intro':
    'Dittybox vérifie tout le fichier et en montre le contenu. Rien ne change avant votre confirmation.',
  'restore.chooseFile': 'Choisir un fichier',
  'restore.checking': 'Vérification du fichier…',
  'restore.restoring': 'Restauration…',
  'restore.invalid': 'Sauvegarde non valide',
  'restore.updateTitle': 'Mettez d’abord Dittybox à jour',
  'restore.failed': 'La sauvegarde n’a pas été restaurée',
  'restore.madeOn': 'Sauvegarde du {date}',
  'restore.owner': 'Nom',
  'restore.deletedHere': 'Supprimés depuis cette sauvegarde',
  'restore.deletedHereNote':
    'Cochez ceux que «\u00a0Fusionner\u00a0» doit rétablir.',
  'restore.profileWillChange':
    '«\u00a0Fusionner\u00a0» reprend aussi {count, plural, one {# information ou préférence plus récente} other {# informations ou préférences plus récentes}} du profil de la sauvegarde.',
  'restore.merge': 'Fusionner',
  'restore.mergeNote':
    'Ajoute ce qui manque ici. Si une fiche existe des deux côtés, la plus récente est gardée.',
  'restore.mergeTitle': 'Fusionner et supprimer\u00a0?',
  'restore.mergeMessage':
    'D’après cette sauvegarde, certaines de vos fiches ont été supprimées par la suite. La fusion les supprimera ici aussi.\n\n{removed}',
  'restore.replace': 'Tout remplacer',
  'restore.replaceNote':
    'Cet appareil contiendra exactement ce que contient la sauvegarde.',
  'restore.replaceTitle': 'Tout remplacer\u00a0?',
  'restore.replaceMessage':
    'Les fiches présentes sur cet appareil et absentes de la sauvegarde seront perdues.',
  'restore.replaceSyncedMessage':
    'La synchronisation est activée\u00a0: les données seront aussi remplacées sur vos autres appareils. Ce qui n’est pas dans la sauvegarde sera perdu sur chacun d’eux.',
  'restore.replacePausedMessage':
    'Ce qui n’est pas dans la sauvegarde sera perdu. La synchronisation est en pause. À sa reprise, les données seront aussi remplacées sur vos autres appareils.',

  'restoreResult.title': 'Importer',
  'restoreResult.restored': 'Sauvegarde restaurée',
  'restoreResult.added': 'Fiches ajoutées',
  'restoreResult.updated': 'Mises à jour',
  'restoreResult.skipped': 'Ignorées',
  'restoreResult.removed': 'Supprimées',
  'restoreResult.skippedNote':
    'Une fiche est ignorée si cet appareil en a une version identique ou plus récente, ou l’a supprimée depuis.',
  'restoreResult.calendar':
    'Vous aviez des échéances dans votre calendrier. Dittybox a de nouveau besoin d’y accéder pour les tenir à jour.',
  'restoreResult.done': 'Terminé',

  'rules.daysBefore':
    '{days, plural, =0 {Le jour même} one {#\u00a0jour avant} other {#\u00a0jours avant}}',
  'rules.remove': 'Retirer le rappel\u00a0: {rule}',
  'rules.change': 'Modifier le rappel\u00a0: {rule}',
  'rules.passed':
    '{count, plural, one {# rappel est passé} other {# rappels sont passés}}',
  'rules.removeTitle': 'Retirer ce rappel\u00a0?',
  'rules.removeMessage':
    'Il faudrait Pro pour le remettre. Vous pouvez plutôt modifier son nombre de jours.',
  'rules.removeConfirm': 'Retirer',
  'rules.notificationsOff':
    'Les notifications sont désactivées\u00a0: aucun rappel ne vous parviendra.',
  'rules.turnOn': 'Activer',
  'rules.failed':
    'Certains rappels n’ont pas pu être programmés. Dittybox réessaie à chaque ouverture.',
  'rules.addReminder': 'Ajouter un rappel',
  'rules.add': 'Ajouter',
  'rules.days': 'Jours avant l’expiration',
  'rules.outOfRange': 'Saisissez un nombre entier de 0 à {max}.',
  'rules.duplicate': 'Il y a déjà un rappel ce jour-là.',

  'scan.title': 'Numériser',
  'scan.help':
    'Posez la page à plat, bien éclairée, et remplissez-en le cadre.',
  'scan.latinOnly': 'Seul l’alphabet latin est reconnu.',
  'scan.takePhoto': 'Prendre une photo',
  'scan.fromLibrary': 'Choisir une photo',
  'scan.enterByHand': 'Saisir à la main',
  'scan.starting': 'Ouverture de l’appareil photo…',
  'scan.reading': 'Lecture de la page…',
  'scan.deniedTitle': 'Accès à l’appareil photo désactivé',
  'scan.denied':
    'Autorisez Dittybox à utiliser l’appareil photo dans les réglages du système, ou continuez sans lui.',
  'scan.absentTitle': 'Aucun appareil photo disponible',
  'scan.absent': 'Choisissez une photo existante ou continuez sans photo.',
  'scan.libraryDenied': 'Dittybox n’a pas accès à vos photos.',
  'scan.reviewTitle': 'Vérification',
  'scan.use': 'Utiliser',
  'scan.review':
    'Les valeurs surlignées ont été lues sur la page. Comparez-les à l’original, surtout la date d’expiration.',
  'scan.addPage': 'Ajouter une page',
  'scan.retake': 'Reprendre',

  'seaTime.title': 'Navigation',
  'seaTime.emptyTitle': 'Pas encore de service en mer',
  'seaTime.empty':
    'Notez chaque contrat\u00a0: Dittybox totalise vos jours de mer et vos salaires.',
  'seaTime.logFirst': 'Noter un premier contrat',
  'seaTime.add': 'Ajouter un contrat',
  'seaTime.year': 'Année',
  'seaTime.allYears': 'Toutes les années',
  'seaTime.totalDays': 'Total jours de mer',
  'seaTime.daysThisYear': 'Jours cette année',
  'seaTime.daysInYear': 'Jours de mer en {year}',
  'seaTime.breakdown': 'Décompte et revalidation',
  'seaTime.earningsForTax': 'Revenus à déclarer',
  'seaTime.percent': '{percent, number}\u00a0%',
  'seaTime.progress': 'Avancement',
  'seaTime.daysLeft':
    '{days, plural, =0 {Dernier jour à bord} one {Encore # jour} other {Encore # jours}}',
  'seaTime.dayOnBoard': 'Jour {day, number} à bord',
  'seaTime.joiningIn':
    'Embarquement dans {days, plural, one {# jour} other {# jours}}',
  'seaTime.estimated': 'Les salaires sont estimés d’après vos jours de mer.',
  'seaTime.chooseGoal': 'Choisir un brevet à viser',
  'seaTime.importSheet': 'Importer un tableau',
  'seaTime.shareSheet': 'Partager en tableau',
  'seaTime.wagesTitle': 'Inclure vos salaires\u00a0?',
  'seaTime.wagesMessage':
    'Le tableau contient chaque contrat, avec ses détails et vos notes.',
  'seaTime.withWages': 'Avec salaires',
  'seaTime.withoutWages': 'Sans salaires',

  'section.summary': 'Expérience',
  'section.documents': 'Brevets et documents',
  'section.timeline': 'Frise des navires',
  'section.seaService': 'Service en mer',
  'section.earnings': 'Salaires',
  'section.personal': 'Informations personnelles',

  'send.title': 'Envoyer',
  'send.withCv': 'Joindre le CV',
  'send.combined': 'Un seul PDF',
  'send.combinedDetail': 'Au lieu d’un PDF par document',
  'send.slowLink': 'Allégé, pour connexion lente',
  'send.slowLinkDetail':
    'Vise {slowLink}\u00a0Mo au lieu des {email}\u00a0Mo d’un e-mail',
  'send.evidence': 'Justificatifs des contrats',
  'send.archived': 'Archives',
  'send.tickAll': 'Tout\u00a0: {group}',
  'send.withoutFiles':
    '{count, plural, one {# document n’a ni scan ni fichier et ne figure donc pas ici.} other {# documents n’ont ni scan ni fichier et ne figurent donc pas ici.}}',
  'send.prepare': 'Préparer ({count, number})',
  'send.nothingTicked': 'Cochez au moins un document ou joignez le CV.',
  'send.preparing': 'Création des PDF…',
  'send.back': 'Modifier la sélection',
  'send.files': 'Fichiers ({count, number})',
  'send.total': 'Taille totale',
  'send.megabytes': '{size}\u00a0Mo',
  'send.tooLarge':
    'L’ensemble dépasse {megabytes}\u00a0Mo. Les plus lourds\u00a0:',
  'send.incomplete':
    'Des fichiers absents de cet appareil ou endommagés ont été omis dans\u00a0:',

  'settings.title': 'Réglages',
  'settings.profile': 'Profil',
  'settings.pro': 'Dittybox Pro',
  'settings.preferences': 'Préférences',
  'settings.defaultReminders': 'Rappels par défaut',
  'settings.reminderDays': 'Jours avant l’expiration\u00a0: {days}',
  'settings.noReminders': 'Aucun',
  'settings.thisDevice': 'Cet appareil',
  'settings.lock': 'Verrouillage',
  'settings.lockDetail':
    'Visage, empreinte ou code au lancement et après une minute d’absence',
  'settings.lockFailed':
    'L’identification a échoué\u00a0: le verrouillage reste inchangé.',
  'settings.calendar': 'Calendrier',
  'settings.calendarUnset': 'Choisissez où inscrire les échéances',
  'settings.sync': 'Synchroniser avec iCloud',
  'settings.syncOff': 'Les mêmes données sur iPhone et iPad',
  'settings.syncNeedsPro': 'Nécessite Pro',
  'settings.syncedAt': 'Dernière synchronisation le {date} à {time}',
  'settings.signedOut':
    'Connectez-vous à iCloud et activez iCloud Drive dans les réglages du système.',
  'settings.full': 'Votre stockage iCloud est saturé.',
  'settings.unreachable':
    'En attente d’iCloud. Vos modifications sont conservées sur cet appareil.',
  'settings.damaged':
    'Les données d’un autre appareil dans iCloud sont endommagées. Ouvrez Dittybox sur cet autre appareil pour les réparer.',
  'settings.unexpected':
    'La synchronisation a échoué dans Dittybox. Vos modifications sont conservées sur cet appareil, et l’application va réessayer.',
  'settings.deviceFull':
    'Cet appareil manque d’espace pour les modifications venant d’iCloud.',
  'settings.backup': 'Sauvegarde',
  'settings.backupNote':
    'Un seul fichier avec tout ce que vous avez saisi, scans compris. Gardez-en une copie ailleurs que sur cet appareil.',
  'settings.export': 'Exporter une sauvegarde',
  'settings.lastBackup': 'Dernière sauvegarde\u00a0: {date}',
  'settings.noBackup': 'Pas encore de sauvegarde',
  'settings.import': 'Importer une sauvegarde',
  'settings.version': 'Version {version}',

  'sheetError.tooLarge':
    'Le fichier dépasse {megabytes}\u00a0Mo. Copiez le service en mer dans un fichier à part.',
  'sheetError.tooManyRows':
    'Il y a plus de {rows, number} lignes. Copiez le service en mer dans un fichier à part.',
  'sheetError.oldCodePage':
    'Le fichier utilise un ancien encodage\u00a0: ses lettres sont incertaines. Ouvrez-le dans votre tableur et enregistrez-le en «\u00a0CSV UTF-8\u00a0» ou en .xlsx.',
  'sheetError.password':
    'Le fichier demande un mot de passe. Enregistrez une copie sans mot de passe et choisissez-la.',
  'sheetError.unreadable':
    'Le fichier est endommagé ou n’est pas un tableau. Choisissez un fichier .xlsx, .xls, .ods, .csv ou .txt.',
  'sheetError.empty': 'Il n’y a aucune ligne.',

  'sheetProblem.missing': 'La valeur manque.',
  'sheetProblem.notADate': 'Ce n’est pas une date complète.',
  'sheetProblem.impossibleYear': 'L’année ne peut pas être juste.',
  'sheetProblem.beforeSignOn': 'La date précède l’embarquement.',
  'sheetProblem.notANumber': 'Ce n’est pas un nombre.',
  'sheetProblem.ambiguous': 'La valeur peut se lire de plusieurs façons.',
  'sheetProblem.notRecognised': 'La valeur n’est pas reconnue.',
  'sheetProblem.secondPay': 'Une autre colonne donne le salaire de ce contrat.',

  'statement.fileName': 'Salaires {year}',
  'statement.vessel': 'Navire',
  'statement.imo': 'OMI',
  'statement.flag': 'Pavillon',
  'statement.from': 'Du',
  'statement.to': 'Au',
  'statement.days': 'Jours',
  'statement.basis': 'Base',
  'statement.estimate': 'Estimation',
  'statement.actual': 'Réel',
  'statement.sharedDays': 'Jours communs à deux contrats',
  'statement.totalDays': 'Total jours de mer',
  'statement.total': 'Total',
  'statement.currency': 'Devise',

  'status.expired': 'Expiré',
  'status.expiring': 'Bientôt expiré',
  'status.valid': 'Valide',
  'status.noExpiry': 'Sans échéance',

  'terms.days': '{days, plural, one {#\u00a0jour} other {#\u00a0jours}}',
  'terms.months': '{months, plural, one {#\u00a0mois} other {#\u00a0mois}}',
  'terms.nationality': 'Nationalité',
  'terms.rank': 'Fonction',
  'terms.dateOfBirth': 'Date de naissance',
  'terms.email': 'E-mail',
  'terms.phone': 'Téléphone',
  'terms.nearestAirport': 'Aéroport le plus proche',
  'terms.availableFrom': 'Disponible à partir du',
  'terms.rankSought': 'Fonction recherchée',
  'terms.placeOfBirth': 'Lieu de naissance',
  'terms.address': 'Adresse',
  'terms.nextOfKin': 'Personne à prévenir',
  'terms.education': 'Formation',
  'terms.spokenLanguages': 'Langues',
  'terms.height': 'Taille',
  'terms.weight': 'Poids',
  'terms.coverallSize': 'Taille de combinaison',
  'terms.shoeSize': 'Pointure',
  'terms.years': '{years} ans',
  'terms.withCompany': 'Dans l’armement',
  'terms.inRank': 'Dans la fonction',
  'terms.onType': 'Sur ce type de navire',
  'terms.onTankers': 'Sur tous navires-citernes',
  'terms.totalSeaTime': 'Temps de navigation total',
  'terms.noSections':
    'Toutes les rubriques du CV sont désactivées. Activez-en au moins une dans l’onglet «\u00a0Rapport\u00a0».',
  'terms.byRank': 'Par fonction',
  'terms.byVesselType': 'Par type de navire',
  'terms.notStated': 'Non précisé',
  'terms.onBoard': 'À bord',
  'terms.planned': 'Prévu',
  'terms.earned': 'Gagné',
  'terms.paid': 'Versé',
  'terms.unpaid': 'Reste dû',
  'terms.earningsFormula':
    'Une estimation\u00a0: salaire mensuel × jours de mer ÷ 30, ou taux journalier × jours de mer. Un total réel est réparti sur les jours de son contrat. Les devises ne sont jamais converties.',

  'title.medical': 'Certificat d’aptitude médicale I/9',
  'title.vaccination': 'Certificat international de vaccination',
  'title.drugTest': 'Dépistage de drogues et d’alcool',
  'title.passport': 'Passeport',
  'title.identityCard': 'Carte d’identité',
  'title.residencePermit': 'Titre de séjour',
  'title.visa': 'Visa',
  'title.crewVisa': 'Visa américain C1/D',
  'title.schengenVisa': 'Visa Schengen',
  'title.australianVisa': 'Visa australien d’équipage (MCV)',
  'title.visitorVisa': 'Visa américain B1/B2',
  'title.seamansBook': 'Livret professionnel maritime',
  'title.identity': 'Pièce d’identité des gens de mer',
  'title.cook': 'Certificat de cuisinier de navire',
  'title.agreement': 'Contrat d’engagement maritime',

  'wrapper.saveFailedTitle':
    'Votre dernière modification n’est pas enregistrée',
  'wrapper.saveFailed':
    'Sans fermer Dittybox, libérez de l’espace sur cet appareil, puis réessayez.',
  'wrapper.locked': 'Dittybox est verrouillé',
  'wrapper.lockedHint':
    'Ouvrez l’application avec votre visage, votre empreinte ou le code de l’appareil.',
  'wrapper.unlock': 'Déverrouiller',
  'wrapper.unlockFailed': 'L’identification a échoué.',
  'wrapper.crashTitle': 'Impossible d’afficher cet écran',
  'wrapper.crash':
    'Vos données sont intactes. Réessayez ou revenez en arrière.',
  'wrapper.goBack': 'Retour',
};
