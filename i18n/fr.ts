export const fr: Record<string, string> = {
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
    'Une des deux conditions suffit. Votre administration décide du service pris en compte.',
  'breakdown.fiveYears': '12\u00a0mois sur les cinq dernières années',
  'breakdown.sixMonths': '3\u00a0mois sur les six derniers mois',
  'breakdown.met': 'Atteint',
  'breakdown.toGo': 'Encore {length}',
  'breakdown.served': 'Service accompli\u00a0: {length}',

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
  'common.retry': 'Réessayer',
  'common.openSettings': 'Ouvrir les réglages',
  'common.syncPending': 'Synchro en attente',
  'common.restoreBackup': 'Restaurer une sauvegarde',
  'common.privacyPolicy': 'Confidentialité',
  'common.language': 'Langue',
  'common.noPasscode':
    'Cet appareil n’a pas de verrouillage d’écran. Définissez un code dans les réglages du système, puis réessayez.',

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
  'contractForm.monthlyWage': 'Salaire mensuel',
  'contractForm.paidStatus': 'État du paiement',
  'contractForm.amountPaid': 'Montant versé',
  'contractForm.moreDetails': 'Plus de détails',
  'contractForm.company': 'Armement',
  'contractForm.grossTonnage': 'Jauge brute',
  'contractForm.deadweight': 'Port en lourd en tonnes',
  'contractForm.engineType': 'Type de moteur',
  'contractForm.enginePower': 'Puissance machine en kW',
  'contractForm.notes': 'Notes',
  'contractForm.notANumber': 'Saisissez un nombre, en chiffres uniquement.',
  'contractForm.ambiguous':
    'Il peut s’agir de milliers ou de décimales. Pour des milliers, retirez le séparateur. Pour des décimales, ajoutez un zéro à la fin.',
  'contractForm.tooManyDecimals':
    '{digits, plural, =0 {Saisissez un nombre entier.} one {Saisissez au plus # décimale.} other {Saisissez au plus # décimales.}}',
  'contractForm.tooLarge': 'Ce nombre est trop grand.',
  'contractForm.deleteTitle': 'Supprimer ce contrat\u00a0?',
  'contractForm.deleteMessage':
    'Ses jours de mer et ses salaires seront retirés de vos totaux. Cette action est irréversible.',

  'crop.cropTitle': 'Recadrer la page',
  'crop.cropConfirm': 'Utiliser',
  'crop.cropCancel': 'Annuler',

  'defaultReminders.title': 'Rappels par défaut',
  'defaultReminders.note':
    'Chaque nouveau document reçoit ces rappels. Les documents existants gardent les leurs.',

  'dialogs.ok': 'OK',
  'dialogs.cancel': 'Annuler',
  'dialogs.failedTitle': 'Cela n’a pas fonctionné',
  'dialogs.failed':
    'Vos données sont inchangées. Vérifiez qu’il reste de l’espace sur l’appareil, puis réessayez.',
  'dialogs.logbookFull':
    'Vos données ont atteint la limite de {megabytes}\u00a0Mo de texte\u00a0: cette saisie n’a pas été enregistrée. Raccourcissez les notes longues pour faire de la place.',
  'dialogs.noCalendar':
    'Aucun calendrier de cet appareil n’accepte de nouveaux événements. Ajoutez-en un dans votre application de calendrier, puis réessayez.',

  'document.daysLeft':
    '{days, plural, =0 {dernier jour} one {encore #\u00a0jour} other {encore #\u00a0jours}}',
  'document.daysAgo':
    '{days, plural, one {depuis #\u00a0jour} other {depuis #\u00a0jours}}',
  'document.archived': 'Archivé',
  'document.expiryBeforeIssue':
    'La date d’expiration ne peut pas précéder la date de délivrance.',
  'document.page': 'Page {page}',
  'document.removePage': 'Retirer la page {page}',
  'document.imageMissing': 'Image absente',
  'document.imageOnItsWay': 'En attente d’iCloud',
  'document.missingScans':
    '{count, plural, one {# scan est omis, car son image n’est pas sur cet appareil.} other {# scans sont omis, car leurs images ne sont pas sur cet appareil.}}',

  'documentDetail.title': 'Document',
  'documentDetail.edit': 'Modifier',
  'documentDetail.goneTitle': 'Ce document a été supprimé',
  'documentDetail.gone': 'Revenez en arrière pour voir vos autres documents.',
  'documentDetail.reminders': 'Rappels',
  'documentDetail.remindersNote':
    'Les rappels arrivent à 9\u00a0h, heure locale.',
  'documentDetail.noExpiryNote':
    'Les rappels commencent dès que le document a une date d’expiration.',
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
  'documentField.scans': 'Scans',

  'documentForm.addTitle': 'Document',
  'documentForm.editTitle': 'Modifier',
  'documentForm.renewTitle': 'Renouveler',
  'documentForm.nothingRead': 'Texte non reconnu\u00a0; remplissez à la main',
  'documentForm.renewing':
    'Numérisez le nouveau document ou saisissez son numéro et ses dates. L’ancien sera archivé à l’enregistrement.',
  'documentForm.noExpiryHint': 'Laissez vide s’il n’expire pas.',
  'documentForm.scanPage': 'Numériser une page',
  'documentForm.addPage': 'Ajouter une page',

  'documents.title': 'Documents',
  'documents.add': 'Ajouter',
  'documents.scan': 'Numériser',
  'documents.emptyTitle': 'Pas encore de document',
  'documents.empty':
    'Numérisez un brevet ou ajoutez-le à la main. Dittybox vous prévient des semaines avant son expiration.',
  'documents.group': '{name} ({count, number})',
  'documents.archived': 'Archives',
  'documents.notificationsOffTitle': 'Les notifications sont désactivées',
  'documents.notificationsOff':
    'Dittybox ne peut pas vous prévenir avant l’expiration d’un document.',
  'documents.turnOn': 'Activer les notifications',
  'documents.remindersFailed':
    'Certains rappels n’ont pas pu être programmés. Dittybox réessaie à chaque ouverture.',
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
    'Aucun revenu cette année-là. Un contrat compte dès qu’il a un salaire mensuel et des jours de mer.',

  'form.requiredLabel': '{label}, obligatoire',
  'form.required': 'Remplissez ce champ.',
  'form.tooLong': 'Saisissez au plus {max, number} caractères.',
  'form.chooseDate': 'Choisir une date',
  'form.clearField': 'Effacer\u00a0: {label}',
  'form.done': 'OK',
  'form.choose': 'Choisir',
  'form.suggestions': 'Suggestions\u00a0: {label}',
  'form.discardTitle': 'Abandonner les modifications\u00a0?',
  'form.discardMessage': 'Ce que vous avez saisi ici n’a pas été enregistré.',
  'form.discard': 'Abandonner',
  'form.keepEditing': 'Continuer la saisie',

  'joining.title': 'Avant d’embarquer',
  'joining.contract': 'Contrat',
  'joining.offer': 'Une offre',
  'joining.joiningDate': 'Date d’embarquement',
  'joining.length': 'Durée en mois',
  'joining.allLast': 'Tout reste valide',
  'joining.someLapse':
    '{count, plural, one {# document expire trop tôt} other {# documents expirent trop tôt}}',
  'joining.beforeJoining': 'Expire avant le contrat',
  'joining.onBoard': 'Expire à bord',
  'joining.tooSoonAfter': 'Expire trop tôt après le contrat',
  'joining.margins':
    'Un contrat peut se prolonger\u00a0: le passeport devrait rester valide six mois après le débarquement, et les autres documents 30\u00a0jours.',

  'onboarding.welcome': 'Bienvenue à bord',
  'onboarding.promise':
    'Vos brevets, vos rappels et votre temps de navigation au même endroit. Sans compte, même sans réseau.',
  'onboarding.aboutYou': 'À propos de vous',
  'onboarding.reminders': 'Me prévenir avant l’expiration',
  'onboarding.start': 'Commencer',

  'owner.promptTitle': 'Confirmez votre identité',
  'owner.promptCancel': 'Annuler',

  'pageViewer.title': 'Page {page} sur {pages}',
  'pageViewer.share': 'Partager',
  'pageViewer.previous': 'Précédente',
  'pageViewer.next': 'Suivante',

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
  'parts.yearStart': 'Début de l’année fiscale',

  'person.fullName': 'Nom complet',
  'person.fullNameHint': 'Comme sur votre passeport.',

  'privacy.nothingTitle': 'Nous ne collectons rien',
  'privacy.nothing':
    'Dittybox n’a ni compte, ni serveur, ni publicité, ni outil d’analyse de notre part. Nous ne voyons jamais vos documents, votre service en mer ni votre utilisation de l’application.',
  'privacy.deviceTitle': 'Vos données restent avec vous',
  'privacy.device':
    'Le texte de vos scans est lu sur cet appareil. Dittybox n’envoie les images et le texte nulle part, sauf vers votre propre iCloud si vous activez la synchronisation sur un iPhone ou un iPad. La sauvegarde propre à votre appareil ou le transfert d’un téléphone à l’autre peuvent aussi les inclure.',
  'privacy.sharingTitle': 'Vous choisissez quoi partager',
  'privacy.sharing':
    'Une sauvegarde, un PDF, un relevé ou une page ne vont que là où vous les envoyez, et ne sont pas chiffrés. Un rappel ou un événement de calendrier affiche l’intitulé et la date d’expiration d’un document, et votre calendrier peut synchroniser ses événements avec son propre compte.',
  'privacy.othersTitle': 'Google et les boutiques',
  'privacy.others':
    'La reconnaissance de texte utilise ML Kit de Google. Sur iOS, cette bibliothèque envoie à Google ses propres mesures d’utilisation, comme le modèle de l’appareil, des temps d’exécution et un identifiant de l’installation, mais jamais vos images ni leur texte. Sur Android, Dittybox n’a pas l’autorisation d’utiliser Internet. Les achats sont traités par l’App Store ou Google Play selon leurs propres conditions.',
  'privacy.deletingTitle': 'Suppression',
  'privacy.deleting':
    'Les scans d’un document supprimé sont aussitôt effacés de l’appareil. Le reste d’une fiche supprimée est effacé après 30\u00a0jours, y compris d’iCloud à la synchronisation suivante de chaque appareil\u00a0; seuls subsistent un identifiant aléatoire et le moment de la suppression. Désinstaller l’application efface toutes ses données de l’appareil. Un appareil qui ne se synchronise plus laisse sa dernière copie dans votre iCloud jusqu’à ce que vous y supprimiez les données de Dittybox.',

  'pro.title': 'Dittybox Pro',
  'pro.heading': 'De la place pour toute une carrière',
  'pro.freeTier':
    'La version gratuite accepte {documents} documents et {contracts} contrats.',
  'pro.unlimited': 'Documents et contrats illimités',
  'pro.reminders': 'Autant de rappels que nécessaire',
  'pro.share': 'Partage de votre CV en PDF',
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

  'profile.title': 'Profil',
  'profile.forAgencies': 'Pour les agences de recrutement',
  'profile.forAgenciesNote':
    'Ces informations figurent en tête de votre CV et ne servent à rien d’autre.',
  'profile.badEmail': 'Une adresse e-mail contient un @ et aucun espace.',

  'proState.none': 'Version gratuite',
  'proState.trial': 'Votre essai gratuit est en cours',
  'proState.active': 'Pro est actif',
  'proState.expired': 'Pro a pris fin',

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
    'Vos documents, scans et contrats sont intacts. La réinitialisation désactive seulement le verrouillage de l’application, la synchronisation et la mise à jour du calendrier.',

  'reminders.channel': 'Rappels d’expiration',
  'reminders.expires':
    '{days, plural, =0 {Expire aujourd’hui, le {date}.} one {Expire dans #\u00a0jour, le {date}.} other {Expire dans #\u00a0jours, le {date}.}}',
  'reminders.noticeTitle': 'Ouvrez Dittybox',
  'reminders.noticeBody':
    'Un document demande votre attention. Ouvrez l’application pour le voir et continuer à recevoir vos rappels.',

  'report.title': 'CV maritime',
  'report.preview': 'Aperçu',
  'report.asOf': 'Validité et temps de navigation au {date}',
  'report.contracts': 'Contrats',
  'report.vessels': 'Navires',
  'report.seaDays': 'Jours de mer',
  'report.document': 'Document',
  'report.number': 'Numéro',
  'report.issued': 'Délivré le',
  'report.expires': 'Expire le',
  'report.status': 'État',
  'report.vessel': 'Navire',
  'report.particulars': 'Caractéristiques',
  'report.period': 'Période à bord',
  'report.duration': 'Durée',
  'report.grossTonnage': '{value}\u00a0UMS',
  'report.deadweight': '{value}\u00a0tpl',
  'report.power': '{value}\u00a0kW',
  'report.currency': 'Devise',
  'report.page': 'Page {page} sur {pages}',
  'report.nothingYet':
    'Aucun document ni service en mer n’a encore été enregistré.',

  'reportPreview.title': 'Aperçu',
  'reportPreview.making': 'Création du PDF…',
  'reportPreview.failedTitle': 'Impossible de créer le PDF',
  'reportPreview.failed':
    'Vérifiez qu’il reste de l’espace sur l’appareil, puis réessayez.',
  'reportPreview.tooManyScansTitle': 'Trop de copies pour un seul PDF',
  'reportPreview.tooManyScans':
    'Les scans choisis pèsent {megabytes, number}\u00a0Mo, or un rapport est limité à {limit, number}\u00a0Mo pour tenir dans un e-mail. Choisissez moins de catégories.',
  'reportPreview.chooseCategories': 'Choisir les catégories',
  'reportPreview.notShown':
    'Le PDF a été créé, mais ne peut pas être affiché ici.',
  'reportPreview.summary':
    'CV en PDF\u00a0: {name}. Rubriques\u00a0: {sections}',
  'reportPreview.share': 'Partager',
  'reportPreview.previewOnly':
    'Ceci est un aperçu. Avec Pro, partagez le PDF sans filigrane.',

  'reportTab.title': 'Rapport',
  'reportTab.heading': 'Votre carrière en PDF',
  'reportTab.pitch':
    'Un CV au format A4 avec vos brevets et votre service en mer, prêt pour une agence de recrutement maritime.',
  'reportTab.contact': 'Nom et coordonnées',
  'reportTab.contactMissing':
    'Ajoutez un e-mail ou un téléphone pour que les agences puissent vous joindre',
  'reportTab.language': 'Langue du rapport',
  'reportTab.sections': 'Rubriques',
  'reportTab.sectionsNote':
    'Vos notes et vos documents archivés n’y figurent jamais.',
  'reportTab.scanCategories': 'Copies à joindre',
  'reportTab.preview': 'Aperçu du PDF',

  'restore.title': 'Importer',
  'restore.introTitle': 'Choisissez un fichier de sauvegarde',
  'restore.intro':
    'Dittybox vérifie tout le fichier et en montre le contenu. Rien ne change avant votre confirmation.',
  'restore.chooseFile': 'Choisir un fichier',
  'restore.checking': 'Vérification du fichier…',
  'restore.restoring': 'Restauration…',
  'restore.invalid': 'Sauvegarde non valide',
  'restore.empty': 'Le fichier est vide.',
  'restore.notUtf8':
    'Le fichier n’est pas du texte UTF-8. Choisissez le fichier .json tel que Dittybox l’a exporté.',
  'restore.notJson':
    'Le fichier n’est pas au format JSON. Choisissez le fichier .json exporté par Dittybox.',
  'restore.cutOff':
    'Le fichier est incomplet ou endommagé. Copiez-le ou téléchargez-le à nouveau.',
  'restore.otherFormat':
    'Le fichier est au format JSON, mais ce n’est pas une sauvegarde Dittybox.',
  'restore.badValue':
    'Une valeur du fichier est absente ou incorrecte\u00a0: {place}',
  'restore.tooMuchText':
    'Hors scans, le fichier contient plus de {textLimit}\u00a0Mo de données.',
  'restore.scanTooLarge': 'Un scan du fichier dépasse {scanLimit}\u00a0Mo.',
  'restore.updateTitle': 'Mettez d’abord Dittybox à jour',
  'restore.newerVersion':
    'Cette sauvegarde vient d’une version plus récente de Dittybox. Mettez l’application à jour, puis réessayez.',
  'restore.failed': 'La sauvegarde n’a pas été restaurée',
  'restore.madeOn': 'Sauvegarde du {date}',
  'restore.owner': 'Nom',
  'restore.documents': 'Documents',
  'restore.contracts': 'Contrats',
  'restore.scans': 'Scans',
  'restore.merge': 'Fusionner',
  'restore.mergeNote':
    'Ajoute ce qui manque ici. Si une fiche existe des deux côtés, la plus récente est gardée.',
  'restore.mergeTitle': 'Fusionner et supprimer\u00a0?',
  'restore.mergeMessage':
    'D’après cette sauvegarde, certaines de vos fiches ont été supprimées depuis. La fusion les supprimera ici aussi.',
  'restore.replace': 'Tout remplacer',
  'restore.replaceNote':
    'Cet appareil contiendra exactement ce que contient la sauvegarde.',
  'restore.replaceTitle': 'Tout remplacer\u00a0?',
  'restore.replaceMessage':
    'Les fiches présentes sur cet appareil et absentes de la sauvegarde seront perdues.',
  'restore.replaceSyncedMessage':
    'La synchronisation est activée\u00a0: les données seront aussi remplacées sur vos autres appareils. Ce qui n’est pas dans la sauvegarde sera perdu sur chacun d’eux.',
  'restore.restored': 'Sauvegarde restaurée',
  'restore.added': 'Fiches ajoutées',
  'restore.updated': 'Mises à jour',
  'restore.skipped': 'Ignorées',
  'restore.removed': 'Supprimées',
  'restore.skippedNote':
    'Une fiche est ignorée si cet appareil en a une version identique ou plus récente, ou l’a supprimée depuis.',
  'restore.done': 'Terminé',

  'rules.daysBefore':
    '{days, plural, =0 {Le jour même} one {#\u00a0jour avant} other {#\u00a0jours avant}}',
  'rules.remove': 'Retirer le rappel\u00a0: {rule}',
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
  'scan.otherDates': 'Dates sur la page\u00a0: {label}',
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
  'seaTime.overdue':
    'Le contrat sur {vessel} devait finir le {date}. Avez-vous débarqué\u00a0?',
  'seaTime.overtaken':
    '{vessel} n’a pas de date de débarquement, alors qu’un contrat plus récent a commencé. Avez-vous débarqué\u00a0?',
  'seaTime.enterSignOff': 'Saisir le débarquement',

  'section.summary': 'Expérience',
  'section.documents': 'Brevets et documents',
  'section.timeline': 'Frise des navires',
  'section.seaService': 'Service en mer',
  'section.earnings': 'Salaires',
  'section.scans': 'Copies des documents',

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
  'settings.deviceFull':
    'Cet appareil manque d’espace pour les modifications venant d’iCloud.',
  'settings.backup': 'Sauvegarde',
  'settings.backupNote':
    'Un seul fichier avec tout ce que vous avez saisi, scans compris. Gardez-en une copie ailleurs que sur cet appareil.',
  'settings.export': 'Exporter une sauvegarde',
  'settings.lastBackup': 'Dernière sauvegarde\u00a0: {date}',
  'settings.noBackup': 'Pas encore de sauvegarde',
  'settings.exporting': 'Sauvegarde en cours…',
  'settings.exported': 'Sauvegarde enregistrée',
  'settings.exportFailedTitle': 'La sauvegarde n’a pas été enregistrée',
  'settings.exportFailed':
    'Vérifiez qu’il reste de l’espace ici et à l’emplacement choisi, puis réessayez.',
  'settings.import': 'Importer une sauvegarde',
  'settings.version': 'Version {version}',

  'statement.fileName': 'Salaires {year}',
  'statement.vessel': 'Navire',
  'statement.imo': 'OMI',
  'statement.flag': 'Pavillon',
  'statement.from': 'Du',
  'statement.to': 'Au',
  'statement.days': 'Jours',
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
  'terms.totalSeaTime': 'Temps de navigation total',
  'terms.byRank': 'Par fonction',
  'terms.byVesselType': 'Par type de navire',
  'terms.notStated': 'Non précisé',
  'terms.onBoard': 'À bord',
  'terms.planned': 'Prévu',
  'terms.earned': 'Gagné',
  'terms.paid': 'Versé',
  'terms.unpaid': 'Reste dû',
  'terms.earningsFormula':
    'Estimation\u00a0: salaire mensuel × jours de mer ÷ 30. Les devises ne sont jamais converties.',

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
