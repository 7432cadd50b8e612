export const de: Record<string, string> = {
  'breakdown.title': 'Auswertung',
  'breakdown.method': 'Zählweise',
  'breakdown.calendar': 'Kalendermonate',
  'breakdown.calendarNote':
    'Volle Kalendermonate jeder Fahrtzeit, dann die Resttage mit 30 Tagen je Monat, wie die britische MCA zählt.',
  'breakdown.thirtyDay': '30-Tage-Monate',
  'breakdown.thirtyDayNote':
    'Alle Seetage mit 30 Tagen je Monat, wie die US-Küstenwache zählt.',
  'breakdown.byFlag': 'Nach Flagge',
  'breakdown.revalidation': 'Verlängerung (STCW A-I/11)',
  'breakdown.revalidationNote':
    'Einer der beiden Nachweise genügt. Welche Fahrtzeit zählt, entscheidet Ihre Schifffahrtsverwaltung.',
  'breakdown.fiveYears': '12 Monate in den letzten fünf Jahren',
  'breakdown.sixMonths': '3 Monate in den letzten sechs Monaten',
  'breakdown.met': 'Erfüllt',
  'breakdown.toGo': 'Noch {length}',
  'breakdown.served': 'Gefahren: {length}',

  'category.stcw': 'STCW-Zeugnis',
  'category.medical': 'Tauglichkeit',
  'category.passport': 'Reisepass',
  'category.visa': 'Visum',
  'category.seamansBook': 'Seefahrtbuch',
  'category.other': 'Sonstiges',

  'common.cancel': 'Abbrechen',
  'common.close': 'Schließen',
  'common.save': 'Speichern',
  'common.delete': 'Löschen',
  'common.retry': 'Wiederholen',
  'common.openSettings': 'Einstellungen öffnen',
  'common.syncPending': 'Abgleich ausstehend',
  'common.restoreBackup': 'Backup wiederherstellen',
  'common.privacyPolicy': 'Datenschutz',
  'common.language': 'Sprache',
  'common.noPasscode':
    'Dieses Gerät hat keine Displaysperre. Legen Sie in den Systemeinstellungen einen Code fest und versuchen Sie es erneut.',

  'contractForm.addTitle': 'Vertrag',
  'contractForm.editTitle': 'Bearbeiten',
  'contractForm.vessel': 'Schiff',
  'contractForm.vesselName': 'Schiffsname',
  'contractForm.imo': 'IMO-Nummer',
  'contractForm.imoLength': 'Eine IMO-Nummer hat sieben Ziffern.',
  'contractForm.imoCheckDigit':
    'Die Prüfziffer stimmt nicht, vielleicht ein Tippfehler. Sie können trotzdem speichern.',
  'contractForm.flag': 'Flagge',
  'contractForm.vesselType': 'Schiffstyp',
  'contractForm.service': 'Dienst an Bord',
  'contractForm.signOn': 'Anmusterung',
  'contractForm.signOff': 'Abmusterung',
  'contractForm.signOffHint': 'Leer lassen, solange Sie an Bord sind.',
  'contractForm.plannedEnd': 'Geplantes Ende',
  'contractForm.beforeSignOn':
    'Das Datum darf nicht vor der Anmusterung liegen.',
  'contractForm.overlap':
    'Der Zeitraum überschneidet sich mit {vessel}. Gemeinsame Tage zählen nur einmal.',
  'contractForm.overdue':
    'Das geplante Ende ist vorbei. Haben Sie abgemustert? Bis Sie das Datum eintragen, zählen die Tage weiter.',
  'contractForm.pay': 'Heuer',
  'contractForm.currency': 'Währung',
  'contractForm.monthlyWage': 'Monatsheuer',
  'contractForm.paidStatus': 'Zahlungsstatus',
  'contractForm.amountPaid': 'Gezahlter Betrag',
  'contractForm.moreDetails': 'Weitere Angaben',
  'contractForm.company': 'Reederei',
  'contractForm.grossTonnage': 'Bruttoraumzahl (BRZ)',
  'contractForm.deadweight': 'Tragfähigkeit in Tonnen',
  'contractForm.engineType': 'Maschinentyp',
  'contractForm.enginePower': 'Maschinenleistung in kW',
  'contractForm.notes': 'Notizen',
  'contractForm.notANumber': 'Geben Sie eine Zahl ein, nur in Ziffern.',
  'contractForm.ambiguous':
    'Das können Tausender oder Nachkommastellen sein. Lassen Sie bei Tausendern das Trennzeichen weg. Hängen Sie bei Nachkommastellen eine Null an.',
  'contractForm.tooManyDecimals':
    '{digits, plural, =0 {Geben Sie eine ganze Zahl ein.} one {Geben Sie höchstens # Nachkommastelle ein.} other {Geben Sie höchstens # Nachkommastellen ein.}}',
  'contractForm.tooLarge': 'Diese Zahl ist zu groß.',
  'contractForm.deleteTitle': 'Diesen Vertrag löschen?',
  'contractForm.deleteMessage':
    'Seine Seetage und seine Heuer fallen aus Ihren Summen heraus. Das lässt sich nicht rückgängig machen.',

  'crop.cropTitle': 'Seite zuschneiden',
  'crop.cropConfirm': 'Verwenden',
  'crop.cropCancel': 'Abbrechen',

  'defaultReminders.title': 'Standarderinnerungen',
  'defaultReminders.note':
    'Jedes neue Dokument erhält diese Erinnerungen. Vorhandene Dokumente behalten ihre eigenen.',

  'dialogs.ok': 'OK',
  'dialogs.cancel': 'Abbrechen',
  'dialogs.failedTitle': 'Das hat nicht geklappt',
  'dialogs.failed':
    'Ihre Einträge sind unverändert. Prüfen Sie, ob auf dem Gerät Speicher frei ist, und versuchen Sie es erneut.',
  'dialogs.logbookFull':
    'Ihre Einträge haben die Grenze von {megabytes}\u00a0MB Text erreicht, daher wurde dies nicht gespeichert. Kürzen Sie lange Notizen, um Platz zu schaffen.',
  'dialogs.noCalendar':
    'Auf diesem Gerät nimmt kein Kalender neue Termine an. Legen Sie in Ihrer Kalender-App einen an und versuchen Sie es erneut.',

  'document.daysLeft':
    '{days, plural, =0 {nur noch heute} one {noch # Tag} other {noch # Tage}}',
  'document.daysAgo': '{days, plural, one {vor # Tag} other {vor # Tagen}}',
  'document.archived': 'Archiviert',
  'document.expiryBeforeIssue':
    'Das Ablaufdatum darf nicht vor dem Ausstellungsdatum liegen.',
  'document.page': 'Seite {page}',
  'document.removePage': 'Seite {page} entfernen',
  'document.imageMissing': 'Bild fehlt',
  'document.imageOnItsWay': 'Wird aus iCloud geladen',
  'document.missingScans':
    '{count, plural, one {# Scan wird ausgelassen, weil sein Bild nicht auf diesem Gerät ist.} other {# Scans werden ausgelassen, weil ihre Bilder nicht auf diesem Gerät sind.}}',

  'documentDetail.title': 'Dokument',
  'documentDetail.edit': 'Bearbeiten',
  'documentDetail.goneTitle': 'Dieses Dokument wurde gelöscht',
  'documentDetail.gone': 'Gehen Sie zurück zu Ihren anderen Dokumenten.',
  'documentDetail.reminders': 'Erinnerungen',
  'documentDetail.remindersNote': 'Erinnerungen kommen um 09:00 Uhr Ortszeit.',
  'documentDetail.noExpiryNote':
    'Erinnerungen gibt es, sobald das Dokument ein Ablaufdatum hat.',
  'documentDetail.passed': 'Bereits vorbei',
  'documentDetail.addToCalendar': 'In Kalender eintragen',
  'documentDetail.removeFromCalendar': 'Aus Kalender entfernen',
  'documentDetail.inCalendar': 'In Ihrem Kalender am {date}',
  'documentDetail.renew': 'Erneuern',
  'documentDetail.archive': 'Archivieren',
  'documentDetail.archiveDetail':
    'Bleibt samt Scans erhalten, ohne Erinnerungen und nicht im Bericht',
  'documentDetail.bringBack': 'Aus dem Archiv zurückholen',
  'documentDetail.deleteTitle': 'Dieses Dokument löschen?',
  'documentDetail.deleteMessage':
    'Seine Scans, Erinnerungen und der Kalendertermin werden mitgelöscht. Das lässt sich nicht rückgängig machen.',

  'documentField.category': 'Kategorie',
  'documentField.title': 'Bezeichnung',
  'documentField.number': 'Nummer',
  'documentField.holderName': 'Ausgestellt auf',
  'documentField.issuer': 'Ausstellende Stelle',
  'documentField.issueDate': 'Ausstellungsdatum',
  'documentField.expiryDate': 'Ablaufdatum',
  'documentField.notes': 'Notizen',
  'documentField.scans': 'Scans',

  'documentForm.addTitle': 'Dokument',
  'documentForm.editTitle': 'Bearbeiten',
  'documentForm.renewTitle': 'Erneuern',
  'documentForm.nothingRead': 'Kein Text erkannt; bitte von Hand ausfüllen',
  'documentForm.renewing':
    'Scannen Sie das neue Dokument oder geben Sie Nummer und Datumsangaben ein. Beim Speichern wird das alte archiviert.',
  'documentForm.noExpiryHint': 'Leer lassen, wenn es unbefristet gilt.',
  'documentForm.scanPage': 'Seite scannen',
  'documentForm.addPage': 'Seite hinzufügen',

  'documents.title': 'Dokumente',
  'documents.add': 'Anlegen',
  'documents.scan': 'Scannen',
  'documents.emptyTitle': 'Noch keine Dokumente',
  'documents.empty':
    'Scannen Sie ein Zeugnis oder legen Sie es von Hand an. Dittybox warnt Sie Wochen vor dem Ablauf.',
  'documents.group': '{name} ({count, number})',
  'documents.archived': 'Archiviert',
  'documents.notificationsOffTitle': 'Benachrichtigungen sind aus',
  'documents.notificationsOff':
    'Dittybox kann Sie nicht warnen, bevor ein Dokument abläuft.',
  'documents.turnOn': 'Einschalten',
  'documents.remindersFailed':
    'Einige Erinnerungen ließen sich nicht einrichten. Dittybox versucht es bei jedem Öffnen erneut.',
  'documents.pausingTitle': 'Damit Erinnerungen auch auf See kommen',
  'documents.pausing':
    'Android pausiert Apps, die einige Monate nicht genutzt werden, und ihre Erinnerungen bleiben aus. Schalten Sie in der App-Info von Dittybox das Pausieren bei Nichtnutzung aus. Ein Kalendertermin ist eine gute zweite Erinnerung.',
  'documents.gotIt': 'Verstanden',
  'documents.allLast': 'Alle Dokumente reichen für den Vertrag',
  'documents.someLapse':
    '{count, plural, one {# Dokument läuft für den Vertrag zu früh ab} other {# Dokumente laufen für den Vertrag zu früh ab}}',
  'documents.until': '{vessel}, bis {date}',
  'documents.checkOffer': 'Gelten meine Papiere lange genug?',

  'earnings.title': 'Heuer für die Steuer',
  'earnings.year': 'Steuerjahr',
  'earnings.seaDays': 'Seetage',
  'earnings.share': 'Aufstellung teilen (CSV)',
  'earnings.noWages':
    'Keine Heuer in diesem Jahr. Ein Vertrag zählt, sobald er eine Monatsheuer und Seetage hat.',

  'form.requiredLabel': '{label}, Pflichtfeld',
  'form.required': 'Bitte ausfüllen.',
  'form.tooLong': 'Geben Sie höchstens {max, number} Zeichen ein.',
  'form.chooseDate': 'Datum wählen',
  'form.clearField': 'Leeren: {label}',
  'form.done': 'Fertig',
  'form.choose': 'Auswählen',
  'form.suggestions': 'Vorschläge: {label}',
  'form.discardTitle': 'Änderungen verwerfen?',
  'form.discardMessage': 'Ihre Eingaben sind noch nicht gespeichert.',
  'form.discard': 'Verwerfen',
  'form.keepEditing': 'Weiter bearbeiten',

  'joining.title': 'Klar zum Anmustern?',
  'joining.contract': 'Vertrag',
  'joining.offer': 'Ein Angebot',
  'joining.joiningDate': 'Anmusterung',
  'joining.length': 'Dauer in Monaten',
  'joining.allLast': 'Alles gilt lange genug',
  'joining.someLapse':
    '{count, plural, one {# Dokument läuft zu früh ab} other {# Dokumente laufen zu früh ab}}',
  'joining.beforeJoining': 'Ablauf vor Anmusterung',
  'joining.onBoard': 'Ablauf an Bord',
  'joining.tooSoonAfter': 'Ablauf zu kurz nach Abmusterung',
  'joining.margins':
    'Verträge werden oft verlängert. Der Reisepass sollte daher sechs Monate über die Abmusterung hinaus gelten, alles andere 30 Tage.',

  'onboarding.welcome': 'Willkommen an Bord',
  'onboarding.promise':
    'Ihre Zeugnisse, Erinnerungen und Seefahrtzeiten an einem Ort. Ohne Konto, auch ohne Empfang.',
  'onboarding.aboutYou': 'Zu Ihrer Person',
  'onboarding.reminders': 'Vor Ablauf erinnern',
  'onboarding.start': 'Los geht’s',

  'owner.promptTitle': 'Bestätigen Sie Ihre Identität',
  'owner.promptCancel': 'Abbrechen',

  'pageViewer.title': 'Seite {page} von {pages}',
  'pageViewer.share': 'Teilen',
  'pageViewer.previous': 'Zurück',
  'pageViewer.next': 'Weiter',

  'paidStatus.unpaid': 'Offen',
  'paidStatus.partial': 'Teils gezahlt',
  'paidStatus.paid': 'Gezahlt',

  'parts.search': 'Suchen',
  'parts.clearSearch': 'Suche löschen',
  'parts.noMatches': 'Nichts gefunden',
  'parts.noMatchesHint':
    'Prüfen Sie die Schreibweise oder suchen Sie mit weniger Wörtern.',
  'parts.calendarDenied':
    'Der Kalenderzugriff ist aus. Ablaufdaten lassen sich daher nicht in Ihren Kalender eintragen oder dort aktualisieren.',
  'parts.yearStart': 'Steuerjahr beginnt am',

  'person.fullName': 'Vollständiger Name',
  'person.fullNameHint': 'Wie in Ihrem Reisepass.',

  'privacy.nothingTitle': 'Wir erheben keine Daten',
  'privacy.nothing':
    'Dittybox hat kein Konto, keinen Server, keine Werbung und keine Nutzungsanalyse von uns. Wir sehen nie Ihre Dokumente, Ihre Seefahrtzeiten oder wie Sie die App nutzen.',
  'privacy.deviceTitle': 'Ihre Daten bleiben bei Ihnen',
  'privacy.device':
    'Der Text Ihrer Scans wird auf diesem Gerät erkannt. Dittybox sendet Bilder und Text nirgendwohin, außer in Ihre eigene iCloud, wenn Sie auf einem iPhone oder iPad die Synchronisierung einschalten. Auch das Backup Ihres Geräts oder die Übertragung von Telefon zu Telefon kann sie enthalten.',
  'privacy.sharingTitle': 'Sie entscheiden, was Sie teilen',
  'privacy.sharing':
    'Ein Backup, ein PDF, eine Aufstellung oder eine Seite gelangt nur dorthin, wohin Sie sie senden, und ist nicht verschlüsselt. Eine Erinnerung oder ein Kalendertermin zeigt Bezeichnung und Ablaufdatum eines Dokuments, und Ihr Kalender synchronisiert seine Termine möglicherweise mit seinem eigenen Konto.',
  'privacy.othersTitle': 'Google und die Stores',
  'privacy.others':
    'Die Texterkennung nutzt ML Kit von Google. Unter iOS sendet diese Bibliothek eigene Nutzungsdaten an Google, etwa das Gerätemodell, Laufzeiten und eine Kennung der Installation, aber nie Ihre Bilder oder deren Text. Unter Android hat Dittybox keine Berechtigung, das Internet zu nutzen. Käufe wickeln der App Store oder Google Play nach ihren eigenen Bedingungen ab.',
  'privacy.deletingTitle': 'Löschen',
  'privacy.deleting':
    'Die Scans eines gelöschten Dokuments werden sofort vom Gerät entfernt. Der Rest eines gelöschten Eintrags wird nach 30 Tagen endgültig gelöscht, bei der nächsten Synchronisierung des jeweiligen Geräts auch aus iCloud; es bleiben nur eine zufällige Kennung und der Zeitpunkt der Löschung. Wenn Sie die App entfernen, werden alle ihre Daten vom Gerät gelöscht. Von einem Gerät, das nicht mehr synchronisiert, bleibt die letzte Kopie in Ihrer iCloud, bis Sie dort die Daten von Dittybox löschen.',

  'pro.title': 'Dittybox Pro',
  'pro.heading': 'Platz für die ganze Laufbahn',
  'pro.freeTier':
    'Die kostenlose Version fasst {documents} Dokumente und {contracts} Verträge.',
  'pro.unlimited': 'Beliebig viele Dokumente und Verträge',
  'pro.reminders': 'So viele Erinnerungen, wie Sie brauchen',
  'pro.share': 'Lebenslauf als PDF teilen',
  'pro.sync': 'iPhone und iPad über Ihre iCloud synchronisieren',
  'pro.contacting': 'Store wird abgefragt…',
  'pro.perDay':
    '{count, plural, one {{price} pro Tag} other {{price} alle # Tage}}',
  'pro.perWeek':
    '{count, plural, one {{price} pro Woche} other {{price} alle # Wochen}}',
  'pro.perMonth':
    '{count, plural, one {{price} pro Monat} other {{price} alle # Monate}}',
  'pro.perYear':
    '{count, plural, one {{price} pro Jahr} other {{price} alle # Jahre}}',
  'pro.trialThen':
    '{days, plural, one {# Tag kostenlos} other {# Tage kostenlos}}, danach {price}',
  'pro.startTrial': 'Kostenlos testen',
  'pro.subscribe': 'Abonnieren',
  'pro.restore': 'Käufe wiederherstellen',
  'pro.manage': 'Abo verwalten',
  'pro.unreachableTitle': 'Der Store ist nicht erreichbar',
  'pro.unreachable':
    'Prüfen Sie Ihre Verbindung und Ihr Store-Konto und versuchen Sie es erneut.',
  'pro.pending':
    'Ihr Kauf steht noch aus. Pro beginnt, sobald der Store die Zahlung bestätigt.',
  'pro.nothingToRestore': 'Dieses Store-Konto hat kein laufendes Pro-Abo.',
  'pro.lapsed':
    'Pro ist abgelaufen. Sie können weiterhin alle Einträge lesen und bearbeiten und erhalten alle Erinnerungen.',
  'pro.renewal':
    'Die Zahlung wird Ihrem Store-Konto belastet, gegebenenfalls nach dem kostenlosen Testzeitraum. Das Abo verlängert sich automatisch zum angezeigten Preis, wenn Sie es nicht spätestens 24 Stunden vor Ende des Testzeitraums oder der Laufzeit in Ihrem Store-Konto kündigen.',
  'pro.privacyNote':
    'Der Store wickelt die Zahlung ab. Wir erhalten keine personenbezogenen Daten von Ihnen.',
  'pro.terms': 'Nutzungsbedingungen',

  'profile.title': 'Profil',
  'profile.forAgencies': 'Für Crewing-Agenturen',
  'profile.forAgenciesNote':
    'Steht oben in Ihrem PDF-Lebenslauf und wird für nichts anderes verwendet.',
  'profile.badEmail':
    'Eine E-Mail-Adresse enthält ein @ und keine Leerzeichen.',

  'proState.none': 'Kostenlose Version',
  'proState.trial': 'Ihr kostenloser Test läuft',
  'proState.active': 'Pro ist aktiv',
  'proState.expired': 'Pro ist abgelaufen',

  'recovery.logbookTitle': 'Ihre Einträge ließen sich nicht öffnen',
  'recovery.deviceTitle':
    'Die Einstellungen für dieses Gerät ließen sich nicht öffnen',
  'recovery.unreadable':
    'Der Gerätespeicher hat nicht geantwortet. Es wurde nichts geändert. Versuchen Sie es erneut oder starten Sie das Gerät neu.',
  'recovery.corrupt':
    'Die gespeicherten Daten sind beschädigt. Es wurde nichts geändert.',
  'recovery.newerVersion':
    'Diese Daten stammen aus einer neueren Version von Dittybox. Es wurde nichts geändert. Aktualisieren Sie die App, um sie zu öffnen.',
  'recovery.reset': 'Einstellungen zurücksetzen',
  'recovery.resetNote':
    'Ihre Dokumente, Scans und Verträge sind unversehrt. Das Zurücksetzen schaltet nur App-Sperre, Synchronisierung und Kalenderaktualisierung aus.',

  'reminders.channel': 'Erinnerungen vor Ablauf',
  'reminders.expires':
    '{days, plural, =0 {Läuft heute ab, am {date}.} one {Läuft in # Tag ab, am {date}.} other {Läuft in # Tagen ab, am {date}.}}',
  'reminders.noticeTitle': 'Öffnen Sie Dittybox',
  'reminders.noticeBody':
    'Ein Dokument braucht Ihre Aufmerksamkeit. Öffnen Sie die App, um es zu sehen und weiter Erinnerungen zu erhalten.',

  'report.title': 'Seefahrt-Lebenslauf',
  'report.preview': 'Vorschau',
  'report.asOf': 'Status und Seefahrtzeit mit Stand vom {date}',
  'report.contracts': 'Verträge',
  'report.vessels': 'Schiffe',
  'report.seaDays': 'Seetage',
  'report.document': 'Dokument',
  'report.number': 'Nummer',
  'report.issued': 'Ausgestellt',
  'report.expires': 'Gültig bis',
  'report.status': 'Status',
  'report.vessel': 'Schiff',
  'report.particulars': 'Schiffsdaten',
  'report.period': 'An- und Abmusterung',
  'report.duration': 'Dauer',
  'report.grossTonnage': '{value} BRZ',
  'report.deadweight': '{value} tdw',
  'report.power': '{value} kW',
  'report.currency': 'Währung',
  'report.page': 'Seite {page} von {pages}',
  'report.nothingYet':
    'Es sind noch keine Dokumente oder Seefahrtzeiten erfasst.',

  'reportPreview.title': 'Vorschau',
  'reportPreview.making': 'PDF wird erstellt…',
  'reportPreview.failedTitle': 'Das PDF ließ sich nicht erstellen',
  'reportPreview.failed':
    'Prüfen Sie, ob auf dem Gerät Speicher frei ist, und versuchen Sie es erneut.',
  'reportPreview.tooManyScansTitle': 'Zu viele Kopien für ein PDF',
  'reportPreview.tooManyScans':
    'Die gewählten Scans ergeben {megabytes, number}\u00a0MB. Ein Bericht fasst bis zu {limit, number}\u00a0MB, damit er in eine E-Mail passt. Wählen Sie weniger Kategorien.',
  'reportPreview.chooseCategories': 'Kategorien wählen',
  'reportPreview.notShown':
    'Das PDF wurde erstellt, lässt sich hier aber nicht anzeigen.',
  'reportPreview.summary':
    'PDF-Lebenslauf von {name} mit diesen Abschnitten: {sections}',
  'reportPreview.share': 'Teilen',
  'reportPreview.previewOnly':
    'Dies ist eine Vorschau. Mit Pro teilen Sie das PDF ohne Wasserzeichen.',

  'reportTab.title': 'Bericht',
  'reportTab.heading': 'Ihr Lebenslauf als PDF',
  'reportTab.pitch':
    'Ein A4-Lebenslauf mit Ihren Zeugnissen und Seefahrtzeiten, fertig für die Crewing-Agentur.',
  'reportTab.contact': 'Name und Kontaktdaten',
  'reportTab.contactMissing':
    'Ergänzen Sie E-Mail oder Telefonnummer, damit Agenturen Sie erreichen',
  'reportTab.language': 'Sprache des Berichts',
  'reportTab.sections': 'Abschnitte',
  'reportTab.sectionsNote':
    'Ihre Notizen und archivierte Dokumente erscheinen nie.',
  'reportTab.scanCategories': 'Beizufügende Kopien',
  'reportTab.preview': 'PDF-Vorschau',

  'restore.title': 'Backup-Import',
  'restore.introTitle': 'Backup-Datei wählen',
  'restore.intro':
    'Dittybox prüft die ganze Datei und zeigt, was sie enthält. Nichts ändert sich, bevor Sie bestätigen.',
  'restore.chooseFile': 'Datei wählen',
  'restore.checking': 'Datei wird geprüft…',
  'restore.restoring': 'Wird wiederhergestellt…',
  'restore.invalid': 'Kein gültiges Backup',
  'restore.empty': 'Die Datei ist leer.',
  'restore.notUtf8':
    'Die Datei ist kein UTF-8-Text. Wählen Sie die .json-Datei so, wie Dittybox sie exportiert hat.',
  'restore.notJson':
    'Die Datei ist kein JSON. Wählen Sie die .json-Datei, die Dittybox exportiert hat.',
  'restore.cutOff':
    'Die Datei ist unvollständig oder beschädigt. Kopieren Sie sie erneut oder laden Sie sie noch einmal herunter.',
  'restore.otherFormat': 'Die Datei ist JSON, aber kein Dittybox-Backup.',
  'restore.badValue': 'Ein Wert in der Datei fehlt oder ist falsch: {place}',
  'restore.tooMuchText':
    'Die Datei enthält neben den Scans mehr als {textLimit}\u00a0MB Daten.',
  'restore.scanTooLarge':
    'Ein Scan in der Datei ist größer als {scanLimit}\u00a0MB.',
  'restore.updateTitle': 'Aktualisieren Sie zuerst Dittybox',
  'restore.newerVersion':
    'Dieses Backup stammt aus einer neueren Version von Dittybox. Aktualisieren Sie die App und versuchen Sie es erneut.',
  'restore.failed': 'Das Backup wurde nicht wiederhergestellt',
  'restore.madeOn': 'Backup vom {date}',
  'restore.owner': 'Name',
  'restore.documents': 'Dokumente',
  'restore.contracts': 'Verträge',
  'restore.scans': 'Scans',
  'restore.merge': 'Zusammenführen',
  'restore.mergeNote':
    'Ergänzt, was hier fehlt. Gibt es einen Eintrag in beiden, bleibt der neuere.',
  'restore.mergeTitle': 'Zusammenführen und löschen?',
  'restore.mergeMessage':
    'Laut diesem Backup wurden einige Ihrer Einträge später gelöscht. Beim Zusammenführen werden sie auch hier gelöscht.',
  'restore.replace': 'Alles ersetzen',
  'restore.replaceNote':
    'Danach enthält dieses Gerät genau das, was im Backup ist.',
  'restore.replaceTitle': 'Alles ersetzen?',
  'restore.replaceMessage':
    'Einträge, die auf diesem Gerät, aber nicht im Backup sind, gehen verloren.',
  'restore.replaceSyncedMessage':
    'Die Synchronisierung ist an, daher werden auch die Einträge auf Ihren anderen Geräten ersetzt. Was nicht im Backup ist, geht auf allen verloren.',
  'restore.restored': 'Backup wiederhergestellt',
  'restore.added': 'Hinzugefügt',
  'restore.updated': 'Aktualisiert',
  'restore.skipped': 'Übersprungen',
  'restore.removed': 'Entfernt',
  'restore.skippedNote':
    'Ein Eintrag wird übersprungen, wenn dieses Gerät dieselbe oder eine neuere Fassung hat oder er hier später gelöscht wurde.',
  'restore.done': 'Fertig',

  'rules.daysBefore':
    '{days, plural, =0 {Am Ablauftag} one {# Tag vorher} other {# Tage vorher}}',
  'rules.remove': 'Erinnerung entfernen: {rule}',
  'rules.addReminder': 'Erinnerung hinzufügen',
  'rules.add': 'Hinzufügen',
  'rules.days': 'Tage vor Ablauf',
  'rules.outOfRange': 'Geben Sie eine ganze Zahl von 0 bis {max} ein.',
  'rules.duplicate': 'Für diesen Tag gibt es schon eine Erinnerung.',

  'scan.title': 'Scannen',
  'scan.help':
    'Legen Sie die Seite bei gutem Licht flach hin, sodass sie das Bild ausfüllt.',
  'scan.latinOnly': 'Erkannt wird nur lateinische Schrift.',
  'scan.takePhoto': 'Foto aufnehmen',
  'scan.fromLibrary': 'Foto wählen',
  'scan.enterByHand': 'Selbst eingeben',
  'scan.starting': 'Kamera startet…',
  'scan.reading': 'Seite wird gelesen…',
  'scan.deniedTitle': 'Kamerazugriff ist aus',
  'scan.denied':
    'Erlauben Sie Dittybox in den Systemeinstellungen den Zugriff auf die Kamera oder fahren Sie ohne sie fort.',
  'scan.absentTitle': 'Keine Kamera verfügbar',
  'scan.absent':
    'Wählen Sie ein vorhandenes Foto oder fahren Sie ohne Foto fort.',
  'scan.libraryDenied': 'Dittybox hat keinen Zugriff auf Ihre Fotos.',
  'scan.reviewTitle': 'Angaben prüfen',
  'scan.use': 'Weiter',
  'scan.review':
    'Die markierten Angaben wurden von der Seite gelesen. Vergleichen Sie sie mit dem Original, vor allem das Ablaufdatum.',
  'scan.otherDates': 'Datumsangaben auf der Seite: {label}',
  'scan.retake': 'Neu scannen',

  'seaTime.title': 'Seefahrtzeit',
  'seaTime.emptyTitle': 'Noch keine Seefahrtzeit',
  'seaTime.empty':
    'Erfassen Sie jeden Vertrag, und Dittybox summiert Ihre Seetage und Ihre Heuer.',
  'seaTime.logFirst': 'Ersten Vertrag erfassen',
  'seaTime.add': 'Vertrag hinzufügen',
  'seaTime.year': 'Jahr',
  'seaTime.allYears': 'Alle Jahre',
  'seaTime.totalDays': 'Seetage gesamt',
  'seaTime.daysThisYear': 'Tage dieses Jahr',
  'seaTime.daysInYear': 'Seetage {year}',
  'seaTime.breakdown': 'Auswertung und Verlängerung',
  'seaTime.earningsForTax': 'Heuer für die Steuer',
  'seaTime.percent': '{percent, number}\u00a0%',
  'seaTime.progress': 'Fortschritt',
  'seaTime.overdue':
    'Der Vertrag auf {vessel} sollte am {date} enden. Haben Sie abgemustert?',
  'seaTime.overtaken':
    'Für {vessel} fehlt das Abmusterungsdatum, obwohl schon ein späterer Vertrag begonnen hat. Haben Sie abgemustert?',
  'seaTime.enterSignOff': 'Abmusterung eintragen',

  'section.summary': 'Erfahrung',
  'section.documents': 'Zeugnisse und Dokumente',
  'section.timeline': 'Zeitleiste der Schiffe',
  'section.seaService': 'Seefahrtzeiten',
  'section.earnings': 'Heuer',
  'section.scans': 'Kopien der Dokumente',

  'settings.title': 'Einstellungen',
  'settings.profile': 'Profil',
  'settings.pro': 'Dittybox Pro',
  'settings.preferences': 'Allgemein',
  'settings.defaultReminders': 'Standarderinnerungen',
  'settings.reminderDays': 'Tage vor Ablauf: {days}',
  'settings.noReminders': 'Keine',
  'settings.thisDevice': 'Dieses Gerät',
  'settings.lock': 'App-Sperre',
  'settings.lockDetail':
    'Gesicht, Fingerabdruck oder Code beim Start und nach einer Minute Abwesenheit',
  'settings.lockFailed': 'Nicht erkannt. Die Sperre bleibt daher unverändert.',
  'settings.calendar': 'Kalender',
  'settings.calendarUnset': 'Kalender für Ablaufdaten wählen',
  'settings.sync': 'Mit iCloud synchronisieren',
  'settings.syncOff': 'Hält iPhone und iPad auf demselben Stand',
  'settings.syncNeedsPro': 'Erfordert Pro',
  'settings.syncedAt': 'Zuletzt synchronisiert am {date} um {time}',
  'settings.signedOut':
    'Melden Sie sich in den Systemeinstellungen bei iCloud an und aktivieren Sie iCloud Drive.',
  'settings.full': 'Ihr iCloud-Speicher ist voll.',
  'settings.unreachable':
    'Warten auf iCloud. Ihre Änderungen sind auf diesem Gerät gespeichert.',
  'settings.deviceFull':
    'Auf diesem Gerät ist kein Platz für die Änderungen aus iCloud.',
  'settings.backup': 'Backup',
  'settings.backupNote':
    'Eine Datei mit allen Ihren Einträgen, samt Scans. Bewahren Sie eine Kopie außerhalb dieses Geräts auf.',
  'settings.export': 'Backup exportieren',
  'settings.lastBackup': 'Letztes Backup: {date}',
  'settings.noBackup': 'Noch kein Backup',
  'settings.exporting': 'Backup wird erstellt…',
  'settings.exported': 'Backup gespeichert',
  'settings.exportFailedTitle': 'Das Backup wurde nicht gespeichert',
  'settings.exportFailed':
    'Prüfen Sie, ob hier und am Speicherort Platz frei ist, und versuchen Sie es erneut.',
  'settings.import': 'Backup importieren',
  'settings.version': 'Version {version}',

  'statement.fileName': 'Heuer {year}',
  'statement.vessel': 'Schiff',
  'statement.imo': 'IMO',
  'statement.flag': 'Flagge',
  'statement.from': 'Von',
  'statement.to': 'Bis',
  'statement.days': 'Tage',
  'statement.currency': 'Währung',

  'status.expired': 'Abgelaufen',
  'status.expiring': 'Läuft bald ab',
  'status.valid': 'Gültig',
  'status.noExpiry': 'Unbefristet',

  'terms.days': '{days, plural, one {# Tag} other {# Tage}}',
  'terms.months': '{months, plural, one {# Monat} other {# Monate}}',
  'terms.nationality': 'Staatsangehörigkeit',
  'terms.rank': 'Dienstgrad',
  'terms.dateOfBirth': 'Geburtsdatum',
  'terms.email': 'E-Mail',
  'terms.phone': 'Telefon',
  'terms.nearestAirport': 'Nächster Flughafen',
  'terms.availableFrom': 'Verfügbar ab',
  'terms.totalSeaTime': 'Seefahrtzeit gesamt',
  'terms.byRank': 'Nach Dienstgrad',
  'terms.byVesselType': 'Nach Schiffstyp',
  'terms.notStated': 'Keine Angabe',
  'terms.onBoard': 'An Bord',
  'terms.planned': 'Geplant',
  'terms.earned': 'Verdient',
  'terms.paid': 'Gezahlt',
  'terms.unpaid': 'Offen',
  'terms.earningsFormula':
    'Eine Schätzung: Monatsheuer × Seetage ÷ 30. Währungen werden nie umgerechnet.',

  'wrapper.saveFailedTitle': 'Ihre letzte Änderung ist nicht gespeichert',
  'wrapper.saveFailed':
    'Lassen Sie Dittybox geöffnet, geben Sie Speicher auf diesem Gerät frei und versuchen Sie es erneut.',
  'wrapper.locked': 'Dittybox ist gesperrt',
  'wrapper.lockedHint':
    'Entsperren Sie die App mit Gesicht, Fingerabdruck oder Gerätecode.',
  'wrapper.unlock': 'Entsperren',
  'wrapper.unlockFailed': 'Nicht erkannt.',
  'wrapper.crashTitle': 'Diese Ansicht ließ sich nicht anzeigen',
  'wrapper.crash':
    'Ihre Einträge sind sicher. Versuchen Sie es erneut oder gehen Sie zurück.',
  'wrapper.goBack': 'Zurück',
};
